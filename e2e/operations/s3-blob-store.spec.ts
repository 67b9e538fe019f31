import { hash, randomBytes } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { S3BlobStore } from '../../apps/server/src/platform/files/s3-blob-store';
import { readSettings } from '../../apps/server/src/platform/settings';
import { withCluster } from '../support/cluster';

async function putRandomBlob(store: S3BlobStore) {
  const bytes = randomBytes(64);
  const blobHash = hash('sha256', bytes);
  await store.put(blobHash, bytes);
  return blobHash;
}

test('removing a blob from S3 deletes only that blob', () =>
  withCluster(async (environment) => {
    const store = new S3BlobStore(String(environment.DEFRAY_S3_URL), readSettings(environment));
    const removedHash = await putRandomBlob(store);
    const retainedHash = await putRandomBlob(store);

    await store.remove(removedHash);

    expect(await store.has(removedHash)).toBe(false);
    expect(await store.has(retainedHash)).toBe(true);
  }));
