/** A phone app has no reload. */
export const warnBeforeUnload = (): (() => void) => () => undefined;
