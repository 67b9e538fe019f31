import { toast } from '@/components/ui';
import { errorTextOf } from './api/use-error-text';
import { createFormats } from './format';
import { i18n } from './i18n';
import { useSession } from './session';

/** For a failure that has no form or banner to show in. */
export function toastError(error: unknown) {
  const formats = createFormats(i18n.t, i18n.language, useSession.getState().company?.homeCurrency ?? '');
  toast(errorTextOf(error, i18n.t, formats), { tone: 'danger' });
}
