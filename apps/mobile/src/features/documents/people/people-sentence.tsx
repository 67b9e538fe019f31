import type { DocumentKind, People } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useNames } from '../use-names';
import type { Payout } from './use-payout';

type SentenceProps = {
  kind?: DocumentKind;
  people: People;
  payout?: Payout;
  /** What bears the cost, where that is not the charge-to person's department. */
  targets?: string;
};

/** One sentence: whose expense it is, who bears it, and who is paid to which account. */
export function PeopleSentence({ kind, people: { applicantId, chargeToId, payeeId }, payout, targets }: SentenceProps) {
  const { t } = useTranslation();
  const { myId, nameOf, within } = useNames();
  const { departmentOf, isReady } = useDirectory();
  if (!isReady) return null;

  const how = payout?.isCash ? 'cash' : payout?.bank ? 'account' : 'paid';
  return (
    <Note icon="users">
      {t(`people.summary.${payout ? how : 'unpaid'}`, {
        whose:
          applicantId === myId
            ? t('people.summary.yours', { context: kind })
            : t('people.summary.theirs', { name: nameOf(applicantId), context: kind }),
        chargeTo: within(chargeToId),
        department: targets ?? departmentOf(chargeToId)?.name,
        payee: within(payeeId),
        account: payout?.text,
      })}
    </Note>
  );
}
