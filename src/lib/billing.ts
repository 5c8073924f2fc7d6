export type Billing = object;

export const createBilling = (): Billing => ({});
