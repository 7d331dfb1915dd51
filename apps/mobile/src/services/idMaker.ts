import { v7 } from 'uuid';

/**
 * Ids that begin with the time, so records made together lie together in every index. With wholly
 * random ones, a bulk write to a large library rewrites most pages of those indexes at each commit.
 */
export const idMaker = (fillAtRandom: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array) => () =>
  v7({ random: fillAtRandom(new Uint8Array(16)) });
