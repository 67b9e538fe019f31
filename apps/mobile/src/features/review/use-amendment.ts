import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { refusalOf, useErrorText } from '@/lib/api';

/** Sends a sheet's change to a submitted claim, against the version that the sheet was opened on. */
export function useAmendment(claim: { version: number }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [version] = useState(claim.version);

  return async (send: (version: number) => Promise<unknown>) => {
    try {
      await send(version);
      toast(t('common.saved'));
    } catch (error) {
      // The sheet then closes, onto the claim as it now is.
      if (refusalOf(error)?.code !== 'stale_version') throw error;
      toast(t('review.notSaved', { cause: errorText(error) }), { tone: 'danger' });
    }
  };
}
