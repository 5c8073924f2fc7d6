export const fakeBillingFeature = {};
