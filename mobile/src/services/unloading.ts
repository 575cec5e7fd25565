/** A phone has no reload, and gives an app no say in being closed. */
export const askBeforeUnloading = (): (() => void) | undefined => undefined;
