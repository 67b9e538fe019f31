import type { Settings } from '../settings';
import type { BlobStore } from './blob-store';
import { FolderBlobStore } from './folder-blob-store';
import { S3BlobStore } from './s3-blob-store';

export const openBlobStore = (settings: Settings): BlobStore =>
  settings.DEFRAY_S3_URL
    ? new S3BlobStore(settings.DEFRAY_S3_URL, settings)
    : new FolderBlobStore(settings.DEFRAY_DATA_DIR);
