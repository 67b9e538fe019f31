import { proposeOffsets } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { SectionHeader } from '@/components/ui';
import type { ClaimDraft } from '@/features/claims/use-claim-draft';
import { useNames } from '@/features/documents/use-names';
import { useFormat } from '@/lib/format';
import type { ClaimFields } from '@/lib/sync';
import { useSums } from '@/lib/use-sums';
import { OffsetSummary } from './offset-summary';
import { OffsetsField } from './offsets-field';
import { useAdvancesOf } from './use-advances-of';
import { useOffsetEntry } from './use-offset-entry';
import { useSettling } from './use-settling';

/** A draft's offsets. Until someone sets them, if only to 0, they are a proposal that follows its total. */
export function useClaimOffsets({ fields, amount, document, update }: ClaimDraft, payeeId: string) {
  const { t } = useTranslation();
  const { shortMoney } = useFormat();
  const name = useNames().within(payeeId);
  const { minorOf, decimalOf, sum, less } = useSums();
  const { availableOf } = useSettling();
  const advances = useAdvancesOf(payeeId);

  const open = advances?.map((advance) => ({ ...advance, available: availableOf(advance) })) ?? [];
  const isProposed = fields.offsets.length === 0;
  const chosen = isProposed
    ? proposeOffsets(minorOf(amount), open, fields.travelRequestId).map((offset) => ({
        ...offset,
        amount: decimalOf(offset.amount),
      }))
    : fields.offsets.filter((offset) => Number(offset.amount) > 0);
  const numberOf = (id: string) =>
    (open.find((advance) => advance.id === id) ?? document?.offsets.find(({ advanceId }) => advanceId === id))
      ?.number ?? '';
  const offset = sum(chosen.map((one) => one.amount));
  const netPayable = less(amount, offset);
  const caption = netPayable.startsWith('-')
    ? t('advances.offsets.dueFrom', { name })
    : t('advances.offsets.after', { amount: shortMoney(offset) });
  const choose = (offsets: ClaimFields['offsets']) => update({ offsets });

  return {
    ...{ amount, payeeId, advances, isProposed, netPayable, choose },
    offsets: chosen.map((one) => ({ ...one, number: numberOf(one.advanceId) })),
    footer: chosen.length > 0 && { caption, figure: netPayable.replace('-', '') },
    /** Makes the proposal the draft's own, before it is submitted. */
    adopt: () => isProposed && chosen.length > 0 && choose(chosen),
  };
}

type ClaimOffsetsProps = { state: ReturnType<typeof useClaimOffsets> };

export function ClaimOffsets({ state }: ClaimOffsetsProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (state.offsets.length === 0 && !(state.advances?.length && Number(state.amount) > 0)) return null;
  return (
    <>
      <SectionHeader
        title={t('advances.offsets.title')}
        action={{ label: t('advances.offsets.change'), onPress: () => setOpen(true) }}
      />
      <OffsetSummary {...state} />
      {isOpen && <OffsetsSheet state={state} onClose={() => setOpen(false)} />}
    </>
  );
}

function OffsetsSheet({ state, onClose }: ClaimOffsetsProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { read, schema } = useOffsetEntry(state.amount, state.advances);
  const sheet = useSheetForm({
    schema: z.object({ offsets: schema }),
    defaultValues: { offsets: state.offsets },
    send: async ({ offsets }) => state.choose(offsets.map(({ advanceId, amount }) => ({ advanceId, amount }))),
    onClose,
  });
  const { payable } = read(useStore(sheet.form.store, ({ values }) => values.offsets));
  const suggest = { label: t('advances.offsets.suggest'), onPress: () => sheet.attempt(async () => state.choose([])) };
  return (
    <FormSheet
      {...sheet}
      title={t('advances.offsets.title')}
      subtitle={t('advances.offsets.paysOut', { payable: money(payable), total: money(state.amount) })}
      other={state.isProposed ? undefined : suggest}
    >
      <sheet.form.AppField name="offsets">{() => <OffsetsField read={read} />}</sheet.form.AppField>
    </FormSheet>
  );
}
