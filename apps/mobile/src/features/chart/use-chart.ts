import { Chart } from '@defray/core';
import { useMemo } from 'react';
import { useErrorText } from '@/lib/api';
import { useAll } from '@/lib/query';

/** The types and the subjects together, under the rules that the server runs too. */
export function useChart() {
  const errorText = useErrorText();
  const types = useAll('listExpenseTypes');
  const subjects = useAll('listSubjects');
  const accounts = useAll('listPayingAccounts').data;
  const failure = types.error ?? subjects.error;
  return {
    chart: useMemo(
      () =>
        types.data &&
        subjects.data &&
        new Chart(
          types.data,
          subjects.data,
          accounts?.map(({ subjectId }) => subjectId),
        ),
      [types.data, subjects.data, accounts],
    ),
    error: failure ? errorText(failure) : undefined,
    onRefresh: () => Promise.all([types.refetch(), subjects.refetch()]),
  };
}

export type ChartListProps = ReturnType<typeof useChart> & { query: string };
