import { describeRefusal, problem, REFUSALS, type Refusal, type RefusalCode } from '@defray/core';

/** Every failed call ends in one of these. Only a `refusal` is known to have changed nothing. */
export class ApiError extends Error {
  readonly kind: 'refusal' | 'offline' | 'timeout';
  readonly status: number | undefined;
  readonly refusal: Refusal | undefined;

  constructor(kind: ApiError['kind'], answer?: { status: number; refusal: Refusal; detail: string }) {
    super(answer?.detail ?? kind);
    this.kind = kind;
    this.status = answer?.status;
    this.refusal = answer?.refusal;
  }

  /** For a rule that the app checked before asking the server. */
  static of(refusal: Refusal) {
    return new ApiError('refusal', { status: REFUSALS[refusal.code][0], refusal, detail: describeRefusal(refusal) });
  }

  /** An answer that is not problem JSON came from something on the way, so the server was not reached. */
  static fromAnswer(body: unknown) {
    const { data } = problem.safeParse(body);
    if (!data) return new ApiError('offline');
    const { status, detail, code, field, params } = data;
    return new ApiError('refusal', { status, detail, refusal: { code: code as RefusalCode, field, params } });
  }
}

export const refusalOf = (error: unknown) => (error instanceof ApiError ? error.refusal : undefined);

/** Whether the very same call may succeed later. */
export function isPassing(error: unknown): boolean {
  const status = error instanceof ApiError ? error.status : undefined;
  return status === undefined || status >= 500 || status === 401 || status === 429;
}
