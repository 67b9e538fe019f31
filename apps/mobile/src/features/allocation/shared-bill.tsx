import { MAX_SHARERS, MAX_TARGETS, refusalOfSplit, splitAmongPeople, toDecimal, toMinor } from '@defray/core';
import { isEqual, omit } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SelectField, TextLink } from '@/components/ui';
import type { ExpenseFormState } from '@/features/lines/use-expense-form';
import { MemberField } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { LineSplitSheet } from './line-split-sheet';
import { useTargets } from './use-targets';

/** On the expense form: who shared the bill, and who bears it. Folded away until an expense has either. */
export function SharedBill({ form, line }: Pick<ExpenseFormState, 'form' | 'line'>) {
  const { ownerId, sharedWithIds, allocations } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { homeCurrency } = useCompany();
  const { directory } = useDirectory();
  const { summaryOf } = useTargets();
  const [isUnfolded, setUnfolded] = useState(sharedWithIds.length + allocations.length > 0);
  const [isSplitting, setSplitting] = useState(false);
  if (!isUnfolded)
    return (
      <TextLink
        label={t('allocation.shared.open')}
        onPress={() => setUnfolded(true)}
        className="-my-2 self-start px-0.5"
      />
    );

  const total = toMinor(line.homeAmount ?? '0', homeCurrency);
  const refusal = refusalOfSplit(total, allocations, homeCurrency);
  const count = new Set([ownerId, ...sharedWithIds]).size;
  const among = (userIds: string[]) => splitAmongPeople([ownerId, ...userIds], directory);
  const byPeople = among(sharedWithIds);
  const [entered, offered] = [allocations, byPeople].map((entries) => entries.map((entry) => omit(entry, ['amount'])));
  const followsPeople = count > 1 && isEqual(entered, offered);

  function share(userIds: string[]) {
    form.setFieldValue('sharedWithIds', userIds);
    if (followsPeople)
      form.setFieldValue('allocations', userIds.length > 0 ? among(userIds).slice(0, MAX_TARGETS) : []);
  }

  const each = format.money(toDecimal(Math.round(total / count), homeCurrency));
  return (
    <>
      <form.AppField name="sharedWithIds">
        {() => (
          <MemberField
            multiple
            label={t('allocation.shared.with')}
            placeholder={t('allocation.shared.nobody')}
            hint={count > 1 ? t('allocation.shared.each', { people: count, amount: each }) : undefined}
            filter={({ userId, status }) => status === 'active' && userId !== ownerId}
            value={sharedWithIds}
            onChange={(userIds) => share(userIds.slice(0, MAX_SHARERS))}
          />
        )}
      </form.AppField>
      {count > 1 && !followsPeople && byPeople.length <= MAX_TARGETS && (
        <Button
          variant="secondary"
          compact
          icon="users"
          label={t('allocation.shared.allocate')}
          onPress={() => form.setFieldValue('allocations', byPeople)}
        />
      )}
      <form.AppField name="allocations">
        {() => (
          <SelectField
            label={t('allocation.title')}
            value={summaryOf(allocations)}
            placeholder={t('allocation.shared.asClaim')}
            error={refusal && errorText(refusal)}
            onPress={() => setSplitting(true)}
          />
        )}
      </form.AppField>
      {isSplitting && (
        <LineSplitSheet
          title={t('allocation.title')}
          total={total}
          entries={allocations}
          onChange={(entries) => form.setFieldValue('allocations', entries)}
          onClose={() => setSplitting(false)}
        />
      )}
    </>
  );
}
