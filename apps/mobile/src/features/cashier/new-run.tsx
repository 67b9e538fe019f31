import type { NewPayRun, Payable } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccountFlag } from '@/features/documents/badges';
import { BankFileSheet, MarkPaidSheet } from '@/features/pay-runs/run-sheets';
import { isPassing } from '@/lib/api';
import { useChange } from '@/lib/query';

type NewRunProps = {
  way: 'file' | 'paid';
  chosen: Payable[];
  /** Reads the chosen documents afresh. */
  reload: () => Promise<Payable[]>;
  onMade: () => void;
  onClose: () => void;
};

/** The figures stay as the cashier first saw them. Only a refusal replaces them with the new ones. */
export function NewRun({ way, chosen, reload, onMade, onClose }: NewRunProps) {
  const { t } = useTranslation();
  const create = useChange('createPayRun');
  const [items, setItems] = useState(chosen);

  async function make(terms: Omit<NewPayRun, 'items'>) {
    try {
      const run = await create.mutateAsync({
        body: { ...terms, items: items.map(({ id, version, offsets }) => ({ id, version, offsets })) },
      });
      onMade();
      return run;
    } catch (error) {
      const current = isPassing(error) ? [] : await reload();
      if (current.length > 0) setItems(current);
      throw error;
    }
  }

  const warn = (about: 'accounts' | 'returned' | 'refused' | 'owing', count: number) =>
    count > 0 && t(`cashier.warn.${about}`, { count });
  const warnings = compact([
    warn('accounts', items.filter(({ flags }) => flags.some(isAccountFlag)).length),
    warn('returned', items.filter(({ returned }) => returned).length),
    warn('refused', items.filter(({ refused }) => refused).length),
    warn('owing', items.filter(({ notOffset }) => Number(notOffset) > 0).length),
  ]);
  const sheet = { items, warnings, onClose };
  return way === 'file' ? (
    <BankFileSheet {...sheet} open={make} />
  ) : (
    <MarkPaidSheet {...sheet} asksAccount send={({ payingAccountId, ...paid }) => make({ payingAccountId, paid })} />
  );
}
