import { planRound, type DocumentKind, type People, type Step, type Submission } from '@defray/core';
import { compact, partition, uniq, upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui';
import { ApproverChoice } from '@/features/flows/approver-choice';
import { useApproverChoice } from '@/features/flows/use-approver-choice';
import { useDirectory } from '@/features/members/use-directory';
import { useNames } from '../use-names';
import type { Payout } from './use-payout';

type PreviewProps = {
  kind: DocumentKind;
  people: People;
  payout?: Payout;
  amount: string;
  /** Those that bear the cost. */
  departmentIds?: Submission['costDepartmentIds'];
};

const MOST_NAMES = 3;

/** Who will confirm and approve if it is submitted now. In a flexible flow, the user picks the approvers here. */
export function RoutePreview({ kind, people, payout, amount, departmentIds }: PreviewProps) {
  const { t } = useTranslation();
  const { myId, within, takers } = useNames();
  const { actor, isReady } = useDirectory();
  const { flow, approverIds, refusal, ...choice } = useApproverChoice()(kind, people);
  if (!flow || !isReady) return null;

  const picker = approverIds && (approverIds.length > 0 || refusal) && (
    <ApproverChoice approverIds={approverIds} {...choice} />
  );

  const steps = planRound(
    actor,
    {
      ...people,
      kind,
      round: 1,
      total: amount,
      costDepartmentIds: departmentIds,
      approverIds,
      accountTypedById: payout?.typed?.typedById ?? null,
    },
    flow,
  );
  const [confirmations, approvals] = partition(steps, (step) => step.kind === 'confirm');
  const whoTakes = ({ approverIds, pool }: Step) =>
    approverIds.length > MOST_NAMES ? takers(approverIds, pool) : approverIds.map(within).join(t('people.route.or'));
  const isOwn = approvals.every(({ own, approverId }) => own && approverId === myId);

  const sentences = compact([
    ...confirmations.map((step) => {
      const basis =
        step.basis === 'applicant' && kind === 'advance'
          ? 'advance'
          : (step.basis as 'applicant' | 'payee' | 'charge_to');
      return upperFirst(t(`people.route.confirms.${basis}`, { who: whoTakes(step), payee: within(people.payeeId) }));
    }),
    isOwn
      ? t('people.route.own')
      : t(confirmations.length > 0 ? 'people.route.then' : 'people.route.first', {
          approvers: uniq(approvals.map(whoTakes)).join(t('people.route.next')),
        }),
  ]);
  return (
    <>
      {picker}
      {!refusal && <Note icon="route">{sentences.join(' ')}</Note>}
    </>
  );
}
