export type Particle = Readonly<{ x: number; y: number; radius: number }>;

/** Returns a Lehmer generator of numbers in (0, 1). The same `seed` gives the same sequence. */
export function createRandom(seed: string): () => number {
  const modulus = 2_147_483_647;
  let state =
    [...seed].reduce(
      (hash, character) => (hash * 31 + character.charCodeAt(0)) % (modulus - 1),
      7,
    ) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Draws `count` dots as one SVG path, so that a layer of particles is a single native node. */
export function createParticlePath(count: number, createParticle: () => Particle): string {
  return Array.from({ length: count }, createParticle)
    .map(({ x, y, radius }) => {
      const arc = `a${radius.toFixed(2)} ${radius.toFixed(2)} 0 1 0`;
      const diameter = (radius * 2).toFixed(2);
      return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${diameter} 0${arc} -${diameter} 0`;
    })
    .join('');
}
