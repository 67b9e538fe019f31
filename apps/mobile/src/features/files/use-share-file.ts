import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { shareFile } from '@/lib/files';

export function useShareFile() {
  const errorText = useErrorText();
  return useMutation({ mutationFn: shareFile, onError: (error) => toast(errorText(error), { tone: 'danger' }) });
}
