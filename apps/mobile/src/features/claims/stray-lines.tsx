import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import type { DeviceLine } from '@/features/lines/device-lines';
import { useQueue } from '@/lib/sync';
import type { ClaimDraft } from './use-claim-draft';

/** Expenses that cannot stay on the claim as they are, each kind with the tap that puts it right. */
export function StrayLines({ draft }: { draft: ClaimDraft }) {
  const { t } = useTranslation();
  const { myId, within } = useNames();
  const queue = useQueue();
  const { applicantId, lineIds } = draft.fields;
  const { linesById, isLoading, error } = draft.known;

  const strays = draft.lines.filter(({ ownerId }) => ownerId !== applicantId);
  const [movable, foreign] = partition(strays, ({ createdById, ownerId }) => [createdById, ownerId].includes(myId));
  const isAllKnown = !isLoading && !error && !draft.query.isLoading;
  const { code, params } = draft.record?.refusal ?? {};
  const refusedId = code === 'line_of_another' ? undefined : params?.lineId;
  const missing = lineIds.filter((id) => id === refusedId || (isAllKnown && !linesById.has(id))).map((id) => ({ id }));

  function move({ localOnly, refusal, ...line }: DeviceLine) {
    queue.save('line', line.id, { ...line, ownerId: applicantId }, { version: localOnly ? undefined : line.version });
  }

  const about = ({ length: count }: unknown[]) => ({ count, name: within(applicantId) });
  const takeOff = (lines: { id: string }[]) => ({ label: t('common.remove'), onPress: () => draft.removeLines(lines) });
  return (
    <>
      {movable.length > 0 && (
        <Banner tone="warning" action={{ label: t('claims.move'), onPress: () => movable.forEach(move) }}>
          {t('claims.movable', about(movable))}
        </Banner>
      )}
      {foreign.length > 0 && (
        <Banner tone="warning" action={takeOff(foreign)}>
          {t('claims.foreign', about(foreign))}
        </Banner>
      )}
      {missing.length > 0 && (
        <Banner tone="warning" action={takeOff(missing)}>
          {t('claims.missing', { count: missing.length })}
        </Banner>
      )}
    </>
  );
}
