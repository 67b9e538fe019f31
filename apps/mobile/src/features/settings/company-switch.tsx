import type { Company } from '@defray/core';
import { SwitchRow, Text } from '@/components/ui';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { toastError } from '@/lib/toast-error';

type SwitchName = { [Name in keyof Company]: Company[Name] extends boolean ? Name : never }[keyof Company];

export function CompanySwitch({ name, title, hint }: { name: SwitchName; title: string; hint: string }) {
  const company = useCompany();
  const { mutate, variables, isPending } = useChange('updateCompany');
  return (
    <SwitchRow
      title={title}
      subtitle={<Text variant="secondary">{hint}</Text>}
      checked={Boolean((isPending ? variables.body : company)?.[name])}
      onChange={(on) => mutate({ body: { [name]: on } }, { onError: toastError })}
    />
  );
}
