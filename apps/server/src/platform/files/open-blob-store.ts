import { Outage } from '../outage';
import type { Settings } from '../settings';
import type { BlobStore } from './blob-store';
import { FolderBlobStore } from './folder-blob-store';
import { S3BlobStore } from './s3-blob-store';

const NO_ROOM = /ENOSPC|EDQUOT|StorageFull|QuotaExceeded/;

function asOutage(error: Error): never {
  throw new Outage(NO_ROOM.test(error.message) ? 'storage_full' : 'file_store_unavailable', error);
}

export function openBlobStore(settings: Settings): BlobStore {
  const store = settings.DEFRAY_S3_URL
    ? new S3BlobStore(settings.DEFRAY_S3_URL, settings)
    : new FolderBlobStore(settings.DEFRAY_DATA_DIR);
  return {
    put: (hash, bytes) => store.put(hash, bytes).catch(asOutage),
    has: (hash) => store.has(hash).catch(asOutage),
    read: (hash) => store.read(hash).catch(asOutage),
    remove: (hash) => store.remove(hash).catch(asOutage),
  };
}
