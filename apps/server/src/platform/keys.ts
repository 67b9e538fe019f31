import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { Settings } from './settings';
import { syncFolderNow } from './sync-folder';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const SECRET_FILE = 'secret.key';

function saveSecret(path: string, secret: string) {
  writeFileAtomic.sync(path, secret, { mode: 0o600 });
  syncFolderNow(dirname(path));
}

/** Makes one at the first start. */
export function loadSecret({ DEFRAY_SECRET, DEFRAY_DATA_DIR }: Settings): string {
  if (DEFRAY_SECRET) return DEFRAY_SECRET;
  const path = join(DEFRAY_DATA_DIR, SECRET_FILE);
  if (!existsSync(path)) saveSecret(path, randomBytes(32).toString('base64url'));
  return readFileSync(path, 'utf8').trim();
}

/** For a restore. A secret that it displaces may still open another database, so that one is set aside. */
export function adoptSecret(settings: Settings, secret: string): void {
  if (settings.DEFRAY_SECRET) return;
  const path = join(settings.DEFRAY_DATA_DIR, SECRET_FILE);
  if (existsSync(path) && loadSecret(settings) !== secret) renameSync(path, `${path}.${Date.now()}`);
  saveSecret(path, secret);
}

/** Every key of an installation, each derived for one purpose from its one secret. */
export class Keys {
  private readonly sealing = this.derive('sealing');
  private readonly fingerprinting = this.derive('fingerprinting');

  constructor(private readonly secret: string) {}

  derive(purpose: string): Buffer {
    return Buffer.from(hkdfSync('sha256', this.secret, 'defray', purpose, 32));
  }

  seal(text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.sealing, nonce);
    return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
  }

  unseal(sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv(CIPHER, this.sealing, bytes.subarray(0, NONCE_BYTES)).setAuthTag(
      bytes.subarray(-TAG_BYTES),
    );
    return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
  }

  /** Lets equal secrets be matched without being read. */
  fingerprint(text: string): string {
    return createHmac('sha256', this.fingerprinting).update(text).digest('base64url');
  }
}
