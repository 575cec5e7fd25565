import { failure, type Failure, type FailureCode } from '@delivery-ops/domain';
import { AxiosError, isAxiosError } from 'axios';

/** Every failed call rejects with one of these, and its message is fit to show. */
export class CallFailure extends Error {
  constructor(
    readonly code: FailureCode | 'unreachable' | 'timeout',
    message: string,
    readonly status?: number,
    readonly details: Failure['details'] = [],
  ) {
    super(message);
  }

  /** The server turned the call down because of who asked or of how the record stands. */
  get isRefusal(): boolean {
    return this.status === 403 || this.status === 404 || this.status === 409;
  }

  /** The server may have acted before its reply was lost. */
  get isUnanswered(): boolean {
    return this.code === 'unreachable' || this.code === 'timeout';
  }
}

export function unreachable(): CallFailure {
  return new CallFailure('unreachable', 'The server cannot be reached. Check your connection.');
}

/** A newer server may have codes of its own, and its message is still fit to show. */
const anyFailure = failure.extend({ code: failure.shape.code.catch('internal') });

const GATEWAY_STATUSES = [502, 503, 504];
const UNEXPLAINED = 'Something went wrong. Try again.';

export function failureOf(error: unknown): CallFailure {
  if (error instanceof CallFailure) return error;
  if (!isAxiosError(error)) return new CallFailure('internal', UNEXPLAINED);
  if (error.code === AxiosError.ETIMEDOUT) {
    return new CallFailure('timeout', 'The server took too long to answer.');
  }
  if (!error.response) return unreachable();

  const { status } = error.response;
  const { data: reply } = anyFailure.safeParse(error.response.data);
  if (reply) return new CallFailure(reply.code, reply.message, status, reply.details);
  // A proxy answers in its own words when the backend behind it is gone.
  if (GATEWAY_STATUSES.includes(status)) return unreachable();
  return new CallFailure('internal', UNEXPLAINED, status);
}
