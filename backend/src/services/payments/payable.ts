import type { Write } from '../../kernel/write';
import type { AttemptRow } from '../../repositories/payment-attempts';

/** What the attempt machinery needs from a kind of record that the provider pays. */
export interface Payable {
  /** The record's lock guards its attempts and cases too. */
  lock(write: Write, id: string): Promise<unknown>;
  /**
   * Brings the locked record into line after its attempts or cases have changed. `moved` is an
   * attempt that has just reached its state, and is given once for each state.
   */
  follow(write: Write, id: string, moved?: AttemptRow): Promise<unknown>;
}
