import { SECOND } from '@delivery-ops/domain';

const DRAIN_LIMIT_MS = 25 * SECOND;

/** On SIGTERM or Ctrl+C, lets `close` finish the work in hand and then exits. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  // npm forwards the Ctrl+C that the terminal has already sent, so a repeat must not cut this short.
  const stop = (): void => {
    setTimeout(() => process.exit(1), DRAIN_LIMIT_MS);
    closing ??= close().then(() => process.exit(0));
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
}
