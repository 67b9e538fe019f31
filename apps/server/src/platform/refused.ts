import { describeRefusal, type Refusal, type RefusalCode } from '@defray/core';

/** Ends the request, rolls its transaction back and answers with problem JSON. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(describeRefusal(refusal));
  }
}

export function refuse(code: RefusalCode, about?: Omit<Refusal, 'code'>): never {
  throw new Refused({ code, ...about });
}

export function enforce(refusal: Refusal | undefined): void {
  if (refusal) throw new Refused(refusal);
}

/** For `.catch`: turns the violation of a named database constraint into its refusal. */
export const onViolation =
  (refusals: Record<string, Refusal>) =>
  (error: Error & { constraint?: string }): never => {
    enforce(refusals[error.constraint ?? '']);
    throw error;
  };
