import { currentSteps, type DocumentBase } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { groupedNumber, howPaid } from '../account-text';
import { isReturned } from '../badges';
import { useNames } from '../use-names';
import { useEventText } from './use-event-text';

type NoticeProps = { document: DocumentBase };

const FIRST_CHANGES = 5;

export function ReturnNotice({ document }: NoticeProps) {
  const { withReason } = useEventText();
  const event = document.timeline.at(-1);
  if (!isReturned(document) || !event) return null;
  return (
    <Banner tone="warning" icon="undo-2">
      {withReason(event)}
    </Banner>
  );
}

/** For whoever saw an earlier round. The timeline lists every change. */
export function RoundNotice({ document }: NoticeProps) {
  const { t } = useTranslation();
  const { changesOf, withReason } = useEventText();
  const start = document.timeline.findIndex(({ round }) => round === document.round);
  const [returned, submitted] = [document.timeline[start - 1], document.timeline[start]];
  if (!returned || !submitted?.changes || currentSteps(document).length === 0) return null;

  const changes = changesOf(submitted);
  const count = changes.length - FIRST_CHANGES;
  const lead = t(changes.length > 0 ? 'documents.sinceLast.lead' : 'documents.sinceLast.nothing');
  const rest = count > 0 ? [t('documents.sinceLast.more', { count })] : [];
  return (
    <Banner tone={changes.length > 0 ? 'info' : 'warning'} icon="history">
      {`${withReason(returned)}\n${[lead, ...changes.slice(0, FIRST_CHANGES), ...rest].join('\n• ')}`}
    </Banner>
  );
}

/** One tap covers all that is asked of a person, so the sentence states every fact that could concern them. */
export function ConfirmationNotice({ document }: NoticeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { myId, within } = useNames();
  const step = currentSteps(document).find(({ approverIds }) => approverIds.includes(myId));
  if (!step || !document.actions.includes('confirm')) return null;

  const typedById = document.payMethod === 'transfer' && document.payeeBank?.typedById;
  const onePerson = [document.chargeToId, document.payeeId].every((id) => id === document.applicantId);
  const facts = {
    amount: format.money(document.amount),
    applicant: within(document.applicantId),
    chargeTo: within(document.chargeToId),
    payee: within(document.payeeId),
    account: howPaid(document, t),
  };
  return (
    <Banner icon="user-check">
      {t(onePerson ? 'documents.confirming.own' : 'documents.confirming.facts', facts)}
      {typedById && typedById !== document.payeeId && step.personId === document.payeeId
        ? `\n${t('documents.confirming.typed', { typist: within(typedById), number: groupedNumber(document.payeeAccount ?? '') })}`
        : null}
    </Banner>
  );
}
