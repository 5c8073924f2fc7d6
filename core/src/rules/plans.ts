import type { Plan } from '../contracts/common';

/** A church's members have everything that Pro has. */
export const isPaidPlan = (plan: Plan | undefined) => plan === 'pro' || plan === 'church';

/** The plans that a person holds by themselves. `church` comes only with membership. */
export const PERSONAL_PLANS = ['free', 'pro'] as const;
export type PersonalPlan = (typeof PERSONAL_PLANS)[number];
