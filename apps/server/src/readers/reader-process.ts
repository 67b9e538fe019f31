import { READING_LIMITS, type FileReading } from '@defray/core';
import { TaskProcess, type Limits } from '../platform/processes/task-process';
import type { TASKS } from './read-file';

type Load = () => Promise<Buffer>;

const LIMITS = { seconds: READING_LIMITS.seconds, memoryMb: READING_LIMITS.memoryMb, idleSeconds: 300 };

export class ReaderProcess extends TaskProcess<typeof TASKS> {
  constructor(limits?: Partial<Limits>) {
    super(new URL('./reading-worker.mjs', import.meta.url), { ...LIMITS, ...limits });
  }

  read(load: Load): Promise<FileReading> {
    return this.run('read', async () => [await load()]);
  }

  /** Whether a photo shows an invoice's QR code. This takes a small part of the time that reading it does. */
  hasInvoiceCode(load: Load): Promise<boolean> {
    return this.run('hasInvoiceCode', async () => [await load()]);
  }

  /** A page as a JPEG, counted from 1. */
  draw(load: Load, page: number): Promise<Buffer> {
    return this.run('draw', async () => [await load(), page]);
  }
}
