const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers between 0 and 1, so that the seed data is the same on every run. `seed` is a positive integer. */
export function createRandom(seed) {
    let state = (seed * MULTIPLIER) % MODULUS;

    return () => {
        state = (state * MULTIPLIER) % MODULUS;

        return state / MODULUS;
    };
}
