const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

function hashText(text) {
  return [...text].reduce(
    (hash, character) => (hash * 131 + character.codePointAt(0)) % MODULUS,
    7,
  );
}

/** Returns a Park-Miller generator of numbers between 0 and 1. `seed` is an integer or a text. */
export function createRandom(seed) {
  let state = typeof seed === 'string' ? hashText(seed) : seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
