import { toast } from '@/components/ui';
import { errorTextOf } from './api/use-error-text';
import { i18n } from './i18n';

/** For a failure that has no form or banner to show in. */
export const toastError = (error: unknown) => toast(errorTextOf(error, i18n.t), { tone: 'danger' });
