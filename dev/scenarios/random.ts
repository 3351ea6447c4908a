export type Random = ReturnType<typeof createRandom>;

// The constants of the Park-Miller generator.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The same `seed` gives the same sequence on every platform. */
export function createRandom(seed: number) {
  let state = ((Math.abs(seed) * MULTIPLIER) % (MODULUS - 1)) + 1;

  /** Returns a number between 0 and 1, both excluded. */
  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are included. */
  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function getHexDigits(digitCount: number): string {
    return Array.from({ length: digitCount }, () =>
      getInteger(0, 15).toString(16),
    ).join('');
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    getItem: <Item>(items: readonly Item[]) =>
      items[getInteger(0, items.length - 1)] as Item,
    getUuid: () =>
      `${getHexDigits(8)}-${getHexDigits(4)}-4${getHexDigits(3)}-8${getHexDigits(3)}-${getHexDigits(12)}`,
  };
}
