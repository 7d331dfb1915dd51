/** Returns the way to stop asking. A phone lets no app ask. */
export const askBeforeClosing = (): (() => void) => () => undefined;
