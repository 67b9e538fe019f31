import { toDecimal, type Charge } from '@defray/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useTargets } from '@/features/allocation/use-targets';
import { client } from '@/lib/api';
import { useCompany } from '@/lib/session';
import { BudgetPanel } from './budget-panel';

type DraftBudgetsProps = { charges: readonly Charge[]; travelRequestId?: string | null };

/** What submitting would do to the budgets. Only the server knows what others have used, so offline it shows nothing. */
export function DraftBudgets({ charges, travelRequestId }: DraftBudgetsProps) {
  const { t } = useTranslation();
  const { id: companyId, homeCurrency } = useCompany();
  const { departments, projects } = useTargets();
  const hasBudgets = departments.some(({ budgetAnnual }) => budgetAnnual) || projects.some(({ budget }) => budget);
  const enabled = hasBudgets && charges.some(({ amount }) => amount !== 0);
  const body = {
    travelRequestId,
    charges: charges.map((charge) => ({ ...charge, amount: toDecimal(charge.amount, homeCurrency) })),
  };
  const { data } = useQuery({
    queryKey: [companyId, 'budgets', 'checkBudgets', body],
    queryFn: () => client.checkBudgets({ body }, { companyId }),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { fleeting: true },
  });

  if (!enabled || !data) return null;
  return (
    <>
      <BudgetPanel budgets={data.budgets} />
      {data.budgets.some(({ level }) => level === 'over') && (
        <Banner tone="warning" icon="gauge">
          {t('budgets.maySubmit')}
        </Banner>
      )}
    </>
  );
}
