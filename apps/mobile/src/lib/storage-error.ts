/** The device would not keep something, which nearly always means that it is full. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('The device could not store this', { cause });
  }
}
