/** Blanks the app's card in the app switcher. Only Android takes its picture before we can hide. */
export const setWindowSecure: (secure: boolean) => Promise<void> = async () => {};
