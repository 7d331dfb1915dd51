import fc from 'fast-check';

/** What a faulty writer or a hand edit puts where something else belongs. */
const oddValue = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, '', 0, -1, 1.5, 2 ** 53 - 1, 8.64e15, true, [], {}),
  fc.constantFrom('__proto__', 'constructor', '../up', '\0', '\ud83e', 'x'.repeat(121)),
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.jsonValue({ maxDepth: 1 }),
);

type Slot = [holder: Record<string, unknown>, key: string];

const slotsIn = (value: unknown): Slot[] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]): Slot[] => [
        [value as Slot[0], key],
        ...slotsIn(inner),
      ])
    : [];

const anywhere = fc.noBias(fc.nat());

/** The JSON text with one value at any depth dropped, made odd, or swapped for another of its own. */
export const damagedJson = (text: string) =>
  fc.tuple(anywhere, anywhere, oddValue, fc.boolean()).map(([at, from, odd, borrows]) => {
    const document: unknown = JSON.parse(text);
    const slots = slotsIn(document);
    const [holder, key] = slots[at % slots.length]!;
    const alike = slotsIn(JSON.parse(text))
      .map(([other, name]) => other[name])
      .filter((value) => typeof value === typeof holder[key]);
    holder[key] = borrows ? alike[from % alike.length] : odd;
    return JSON.stringify(document);
  });

/** The bytes cut short, with a stretch missing, or with one bit flipped. */
export const damagedBytes = (bytes: Uint8Array) =>
  fc.tuple(anywhere, fc.nat(63), fc.nat(3)).map(([place, amount, kind]) => {
    const at = place % bytes.length;
    if (kind === 0) return Uint8Array.from(bytes.subarray(0, at));
    if (kind === 1)
      return Uint8Array.from(bytes).filter((_, index) => index < at || index > at + amount);
    return Uint8Array.from(bytes, (byte, index) =>
      index === at ? byte ^ (1 << (amount % 8)) : byte,
    );
  });

/** More runs, for a longer hunt than the suite has time for. */
export const fuzzing = (seed: number, numRuns: number) => ({
  seed,
  numRuns: numRuns * Number(process.env.FUZZ_TIMES ?? 1),
  endOnFailure: true,
});
