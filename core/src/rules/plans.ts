import type { Plan } from '../contracts/common';

/** A church's members have everything that Pro has. */
export const isPaidPlan = (plan: Plan | undefined) => plan === 'pro' || plan === 'church';
