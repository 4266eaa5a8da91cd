export interface Random {
  /** Uniform in [0, 1). */
  getUniform(): number;
  /** Normal, with a mean of 0. */
  getNormal(standardDeviation: number): number;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Park-Miller generator, so that noise is the same in every run. */
export function createRandom(seed: number): Random {
  // Small seeds would give small first values.
  let state = ((Math.abs(seed) * 104_729 + 1_234_567) % (MODULUS - 1)) + 1;

  function getUniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getNormal(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(getUniform()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * getUniform());
  }

  return { getUniform, getNormal };
}
