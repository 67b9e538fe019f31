import { type Delegation, fields } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useBoundField } from '@/components/form';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { DateField, IconButton, Note } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { BoundMember } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { useChange } from '@/lib/query';
import { useEndDelegation } from './use-end-delegation';

const schema = z
  .object({ ownerId: fields.id, delegateId: fields.id, endsOn: z.string().transform((date) => date || null) })
  .refine(({ ownerId, delegateId }) => !ownerId || ownerId !== delegateId, {
    path: ['delegateId'],
    error: 'refusals.delegation_to_self',
  });

type DelegationSheetProps = {
  /** One that is running, to change its last day or end it. */
  delegation?: Delegation;
  /** Whose new delegation it is. An admin leaves it out, and chooses. */
  ownerId?: string;
  onClose: () => void;
};

export function DelegationSheet({ delegation, ownerId = delegation?.ownerId, onClose }: DelegationSheetProps) {
  const { t } = useTranslation();
  const { leading, within } = useNames();
  const give = useChange('giveDelegation');
  const { end, ending } = useEndDelegation(onClose);
  const sheet = useSheetForm({
    schema,
    defaultValues: {
      ownerId: ownerId ?? '',
      delegateId: delegation?.delegateId ?? '',
      endsOn: delegation?.endsOn ?? '',
    },
    send: (body) => give.mutateAsync({ body }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;
  const pair = delegation && { delegate: leading(delegation.delegateId), owner: within(delegation.ownerId) };

  return (
    <FormSheet
      {...sheet}
      title={pair ? t('delegations.pair', pair) : t('delegations.add')}
      other={
        delegation && {
          label: t('delegations.end'),
          variant: 'danger',
          loading: ending,
          onPress: () => end(delegation),
        }
      }
    >
      {!ownerId && <form.AppField name="ownerId">{() => <BoundMember label={t('delegations.owner')} />}</form.AppField>}
      {!delegation && (
        <form.AppField name="delegateId">
          {() => <BoundMember label={t('delegations.delegate')} exceptId={ownerId} />}
        </form.AppField>
      )}
      <form.AppField name="endsOn">{() => <LastDay />}</form.AppField>
      <Note>{t('delegations.scope')}</Note>
    </FormSheet>
  );
}

function LastDay() {
  const { t } = useTranslation();
  const { today } = useDirectory().actor;
  const field = useBoundField<string, View>();
  const { value, onChange } = field;
  return (
    <View className="flex-row items-start gap-1">
      <DateField
        {...field}
        label={t('delegations.endsOn')}
        placeholder={t('delegations.openEnded')}
        min={today}
        className="flex-1"
      />
      {value !== '' && (
        <IconButton icon="x" label={t('delegations.openEnded')} onPress={() => onChange('')} className="mt-1" />
      )}
    </View>
  );
}
