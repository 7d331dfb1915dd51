/** Whether the setup is the bit itself, or calls back to it through any number of others. */
export async function wouldBeCircular(
  bitId: string,
  setupId: string,
  setupOf: (bitId: string) => Promise<string | null>,
): Promise<boolean> {
  // Two devices can each add half of a loop, so the walk must end on one that is already there.
  const visited = new Set<string>();
  for (let id: string | null = setupId; id !== null && !visited.has(id); id = await setupOf(id)) {
    if (id === bitId) return true;
    visited.add(id);
  }
  return false;
}
