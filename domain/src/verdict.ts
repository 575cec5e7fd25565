import type { Failure, FailureCode } from './errors';

/** A rule's answer. The server enforces it and the app draws its buttons from it. */
export type Verdict = { allowed: true } | ({ allowed: false } & Failure);

export const allow: Verdict = { allowed: true };

export function refuse(code: FailureCode, message: string, details?: Failure['details']): Verdict {
  return { allowed: false, code, message, details };
}

export const roleForbids: Verdict = refuse('forbidden', 'Your role does not allow this');

/** Whether an action gets a button at all. An offered one that is refused shows disabled. */
export function isOffered(verdict: Verdict): boolean {
  return verdict.allowed || (verdict.code !== 'forbidden' && verdict.code !== 'wrong_state');
}

/** Refuses an action on a record that has changed since the person saw it, if they say what they saw. */
export function judgeVersion(
  record: { version: number },
  seen: number | undefined,
  message: string,
): Verdict {
  return seen === undefined || seen === record.version ? allow : refuse('stale_version', message);
}
