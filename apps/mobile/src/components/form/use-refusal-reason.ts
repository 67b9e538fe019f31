import { refusalOf, useErrorText } from '@/lib/api';

/** Turns a failed call into what `refuse` takes. */
export function useRefusalReason() {
  const errorText = useErrorText();
  return (error: unknown) => ({ message: errorText(error), field: refusalOf(error)?.field });
}
