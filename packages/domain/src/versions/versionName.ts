/** Versions are lettered until they are named, which needs no translation. */
export const FIRST_VERSION_NAME = 'A';
