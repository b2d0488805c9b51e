export type Weights = ReadonlyMap<string, number>;

/** The log-odds that a sentence or clause does more than observe. */
export const scoreOf = (features: string[], weights: Weights) =>
  features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
