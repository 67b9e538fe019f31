import type { StoredFile } from '@defray/core';
import { useFieldContext } from '@/components/form/bound-field';
import { ReceiptsField } from './receipts-field';
import { useAttachFiles } from './use-attach-files';
import { useQueue } from '@/lib/sync';

export function FilesField({ label }: { label: string }) {
  const field = useFieldContext<StoredFile[]>();
  return <ReceiptsField {...useAttachFiles(field.state.value.length, (file) => field.pushValue(file))} label={label} />;
}

/** Waits until the server has the files, and gives their paths. */
export function useUpload() {
  const queue = useQueue();
  return async (files: readonly StoredFile[]) => {
    for (const { id } of files) await queue.flush(id);
    return files.map(({ path }) => path);
  };
}
