/** A fixed seed keeps property tests deterministic. PROPERTY_RUNS and PROPERTY_SEED override it for longer runs. */
export const PROPERTY_OPTIONS = {
  numRuns: Number(process.env.PROPERTY_RUNS ?? 200),
  seed: Number(process.env.PROPERTY_SEED ?? 1)
};
