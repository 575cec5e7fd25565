import {
  NOTE_REQUIRED,
  REASON_REQUIRED,
  type Failure,
  type FailureCode,
  type Verdict,
} from '@delivery-ops/domain';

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

const namingTheirField = new Set([NOTE_REQUIRED, REASON_REQUIRED]);

export function invalidInput(first: FieldProblem, ...others: FieldProblem[]): Refusal {
  const { field, message } = first;
  const summary = namingTheirField.has(message) ? message : `${field}: ${message}`;
  return new Refusal('invalid_input', summary, [first, ...others]);
}
