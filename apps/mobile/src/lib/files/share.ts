import type { StoredFile } from '@defray/core';
import { shareAsync } from 'expo-sharing';

/** Hands a file on the device to another app. A browser downloads it. */
export const shareUri = (uri: string, { name, mimeType }: Pick<StoredFile, 'name' | 'mimeType'>) =>
  shareAsync(uri, { mimeType, dialogTitle: name });
