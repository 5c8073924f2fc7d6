/** FUZZ_SEED, or else the seed that makes a test repeatable. */
export const seedOr = (fixed: number) => Number(process.env.FUZZ_SEED ?? fixed);
