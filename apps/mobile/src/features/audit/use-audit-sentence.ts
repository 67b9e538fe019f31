import type { AuditEntry, DocumentKind } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';

function verbOf({ type, subjectId, actorId, after }: AuditEntry) {
  if (type === 'deleted') return 'removed';
  if (type !== 'changed') return type;
  if (after.status === 'left') return subjectId === actorId ? 'left' : 'removed';
  if (after.status === 'active') return 'readmitted';
  if (after.archived === true || after.active === false) return 'archived';
  return after.archived === false || after.active === true ? 'restored' : type;
}

/** "Ada changed the department Sales": a verb and a thing, unless the pair has a sentence of its own. */
export function useAuditSentence() {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useDirectory();

  function nameIn({ subject, subjectId, known }: AuditEntry) {
    switch (subject) {
      case 'member':
      case 'stand_in':
        return nameOf(subjectId);
      case 'flow':
        return t(`documents.kinds.${subjectId as DocumentKind}`);
      case 'rate':
        return subjectId.replace(/ (.+)/, (_, date: string) => ` (${format.shortDate(date)})`);
      case 'fare_source':
        return /:(.+)/.exec(subjectId)?.[1] ?? t('fareSources.sheet.title');
      case 'policy':
        return subjectId;
      default:
        return compact([known.code, known.name, known.email, known.bank, known.last4 && `···· ${known.last4}`]).join(
          ' ',
        );
    }
  }

  return (entry: AuditEntry): string => {
    const { ownerId, delegateId, standInId } = { ...entry.before, ...entry.after } as Record<
      string,
      string | undefined
    >;
    const names = {
      actor: nameOf(entry.actorId),
      name: nameIn(entry),
      owner: nameOf(ownerId),
      other: nameOf(delegateId ?? standInId),
    };
    const params = { ...names, thing: t(`audit.things.${entry.subject}`, names) };
    const verb = verbOf(entry);
    return t([`audit.said.${entry.subject}.${verb}`, `audit.verbs.${verb}`], {
      ...params,
      defaultValue: t('audit.verbs.changed', params),
    });
  };
}
