import { fields, TRIP_LIMITS, type FareChoice, type Leg } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Banner } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import { useFareText } from './use-fare-text';

export type LegFare = Pick<Leg, 'choice' | 'reason' | 'estimate'>;

type SettleSheetProps = {
  leg: LegFare;
  /** Null for a leg that gets only an estimate. */
  choice: FareChoice | null;
  onSettle: (fare: LegFare) => void;
  onClose: () => void;
};

/** Asks for what a leg still lacks: a reason for a fare outside the policy, an estimate where there is no home price. */
export function SettleSheet({ leg, choice, onSettle, onClose }: SettleSheetProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { homeCurrency: currency } = useCompany();
  const { breachesOf } = useFareText();
  const needsEstimate = !choice?.offer.homePrice;

  const sheet = useSheetForm({
    schema: z.object({
      reason: fields.text(TRIP_LIMITS.reason).min(choice ? 1 : 0),
      estimate: z.string().transform((typed, context) => {
        if (!needsEstimate) return null;
        const { amount, refusal } = readAmount(typed, currency);
        if (!amount) context.addIssue(errorText(refusal ?? { code: 'amount_required' }));
        return amount ?? z.NEVER;
      }),
    }),
    defaultValues: { reason: choice ? leg.reason : '', estimate: leg.estimate ?? '' },
    send: async (answers) => onSettle({ ...answers, choice }),
    onClose,
  });
  const { form } = sheet;
  const clear = () => sheet.attempt(async () => onSettle({ choice: null, reason: '', estimate: null }));

  return (
    <FormSheet
      {...sheet}
      title={t(choice ? 'compare.reason.title' : 'compare.estimate.enter')}
      subtitle={choice ? undefined : t('compare.estimate.intro')}
      submit={choice ? { label: t('compare.choose') } : undefined}
      other={
        !choice && (leg.choice ?? leg.estimate) ? { label: t('compare.estimate.none'), onPress: clear } : undefined
      }
    >
      {choice && (
        <>
          <Banner tone="warning" icon="flag">
            {breachesOf(choice)}
          </Banner>
          <form.AppField name="reason">
            {(field) => (
              <field.Text label={t('compare.reason.label')} hint={t('compare.reason.hint')} multiline autoFocus />
            )}
          </form.AppField>
        </>
      )}
      {needsEstimate && (
        <form.AppField name="estimate">
          {(field) => (
            <field.Text label={t('compare.estimate.label', { currency })} inputMode="decimal" autoFocus={!choice} />
          )}
        </form.AppField>
      )}
    </FormSheet>
  );
}
