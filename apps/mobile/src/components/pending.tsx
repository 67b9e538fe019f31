import { useErrorText } from '@/lib/api';
import { ErrorState, SkeletonRows } from './ui';

/** Stands where data is missing: a skeleton while it loads, and then why it did not. */
export function Pending({ error, onRetry, rows }: { error: unknown; onRetry?: () => unknown; rows?: number }) {
  const errorText = useErrorText();
  return error ? <ErrorState message={errorText(error)} onRetry={onRetry} /> : <SkeletonRows count={rows} />;
}
