import { faresTotal, toDecimal, type Refusal } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { namedOption, PickerField, SideBySide } from '@/components/ui';
import { DraftTextField } from '@/features/documents/drafts/draft-text-field';
import { useFieldFault } from '@/features/documents/drafts/use-field-fault';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import type { TripDraft } from './use-trip-draft';

export function CostTargets({ draft: { fields, update }, chargeToId }: { draft: TripDraft; chargeToId: string }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { departments, departmentOf } = useDirectory();
  const projects = useAll('listProjects').data?.filter(({ id, active }) => active || id === fields.projectId);
  const projectFault = useFieldFault<View>('projectId');
  return (
    <SideBySide needs={360}>
      <PickerField
        {...useFieldFault<View>('deptId')}
        label={t('trips.department')}
        options={departments?.filter(({ id, archived }) => !archived || id === fields.deptId).map(namedOption)}
        recentKey={`departments ${company.id}`}
        value={fields.deptId ?? departmentOf(chargeToId)?.id}
        onChange={(deptId) => update({ deptId })}
        action={
          fields.deptId ? { label: t('trips.followChargeTo'), onPress: () => update({ deptId: null }) } : undefined
        }
        className="flex-1"
      />
      {Boolean(projects?.length) && (
        <PickerField
          {...projectFault}
          label={t('trips.project')}
          placeholder={t('common.optional')}
          options={projects?.map(namedOption)}
          recentKey={`projects ${company.id}`}
          value={fields.projectId}
          onChange={(projectId) => update({ projectId })}
          action={
            fields.projectId ? { label: t('trips.noProject'), onPress: () => update({ projectId: null }) } : undefined
          }
          className="flex-1"
        />
      )}
    </SideBySide>
  );
}

type OtherCostsProps = {
  draft: TripDraft;
  /** What is typed and is no amount cannot be saved, so it has to block submitting. */
  onRefusal: (refusal: Refusal | undefined) => void;
};

export function OtherCosts({ draft: { fields, update }, onRefusal }: OtherCostsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const count = fields.travellerIds.length;
  const fares = faresTotal(fields, homeCurrency);
  const money = (minor: number) => format.shortMoney(toDecimal(minor, homeCurrency));

  function read(typed: string) {
    const { amount, refusal } = readAmount(typed, homeCurrency);
    onRefusal(refusal && { ...refusal, field: 'otherCosts' });
    if (!refusal) update({ otherCosts: amount ?? '0' });
    return !refusal;
  }

  return (
    <DraftTextField
      {...useFieldFault<TextInput>('otherCosts')}
      label={t('trips.otherCostsIn', { currency: homeCurrency })}
      placeholder={t('trips.otherCostsHint')}
      hint={fares > 0 ? t('trips.plusFares', { count, each: money(fares / count), total: money(fares) }) : undefined}
      inputMode="decimal"
      value={Number(fields.otherCosts) === 0 ? '' : fields.otherCosts}
      onChangeText={read}
    />
  );
}
