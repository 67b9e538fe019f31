import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { StreamableFile } from '@nestjs/common';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  content: Readable;
  compress?: boolean;
}

// No time of writing, so that the same entries are always the same file.
const TIMELESS = { mtime: new Date(2000, 0), forceDosTimestamp: true };

/** Takes each entry only once the reader has made room for it, and stops when the reader goes away. */
export function zipOf(entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);

  async function fill() {
    for await (const { name, content, compress = true } of entries) {
      const stop = () => void content.destroy();
      if (output.destroyed) return stop();
      output.once('close', stop);
      zip.addReadStream(content, name, { ...TIMELESS, compress });
      await finished(content);
      output.off('close', stop);
    }
    zip.end();
  }

  zip.on('error', fail);
  fill().catch(fail);
  return output;
}

/** The reply of a route that sends a ZIP file. */
export const zipFile = (zip: Readable) =>
  new StreamableFile(zip, { type: 'application/zip', disposition: 'attachment' });
