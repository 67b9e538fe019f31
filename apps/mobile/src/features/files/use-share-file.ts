import { useMutation } from '@tanstack/react-query';
import { shareFile } from '@/lib/files';
import { toastError } from '@/lib/toast-error';

export function useShareFile() {
  return useMutation({ mutationFn: shareFile, onError: toastError });
}
