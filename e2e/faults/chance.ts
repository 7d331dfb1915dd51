import fc from 'fast-check';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const STEPS = 1_000;

/** Numbers from 0 to 1 that are the same whenever the seed and the round are. */
export const chances = (round: number, count: number) =>
  fc
    .sample(fc.noBias(fc.nat(STEPS)), { seed: SEED * STEPS + round, numRuns: count })
    .map((step) => step / STEPS);
