/** Hashes integer `seeds` to a value in [0, 1) that is the same on every JavaScript engine. */
export function getNoise(...seeds: number[]): number {
  const hash = seeds.reduce((state, seed) => {
    const mixed = Math.imul(state ^ (seed + 0x9e3779b9), 0x85ebca6b);
    return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35);
  }, 1);
  return (hash >>> 0) / 2 ** 32;
}
