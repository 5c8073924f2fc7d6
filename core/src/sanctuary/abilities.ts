export const ABILITIES = ['shield', 'stillness', 'manna'] as const;
export type Ability = (typeof ABILITIES)[number];

/** An ability's rank is how often it can be used in one level. */
export type AbilityRanks = Record<Ability, number>;

export const NO_ABILITIES: AbilityRanks = { shield: 0, stillness: 0, manna: 0 };

/** Faith points for the first, second and third rank. */
const RANK_COSTS = [20, 40, 60];
export const MAX_ABILITY_RANK = RANK_COSTS.length;

export const SHIELD_TURNS = 12;
export const STILLNESS_TURNS = 14;

/** Null at the highest rank. */
export const nextRankCost = (rank: number): number | null => RANK_COSTS[rank] ?? null;

export function faithSpent(ranks: AbilityRanks): number {
  return ABILITIES.flatMap((ability) => RANK_COSTS.slice(0, ranks[ability])).reduce(
    (total, cost) => total + cost,
    0,
  );
}
