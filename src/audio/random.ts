/** Repeatable noise in 0…1, from a Lehmer generator whose products stay exact in a double. */
export function seededRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}
