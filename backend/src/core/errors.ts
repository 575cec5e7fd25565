import type { Failure, FailureCode, Verdict } from '@delivery-ops/domain';

/** A request that is turned down on purpose. Its message is shown to the caller. */
export class Refusal extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly details?: Failure['details'],
  ) {
    super(message);
  }
}

export function enforce(verdict: Verdict): void {
  if (!verdict.allowed) throw new Refusal(verdict.code, verdict.message, verdict.details);
}

export function found<Record>(record: Record | undefined, noun: string): Record {
  if (record === undefined) throw new Refusal('not_found', `No such ${noun}`);
  return record;
}

type FieldProblem = NonNullable<Failure['details']>[number];

export function invalidInput(first: FieldProblem, ...others: FieldProblem[]): Refusal {
  const namesItsField = first.message.toLowerCase().startsWith(`${first.field} `);
  const message = namesItsField ? first.message : `${first.field}: ${first.message}`;
  return new Refusal('invalid_input', message, [first, ...others]);
}
