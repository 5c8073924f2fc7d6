import { isPaidPlan } from '@salterio/core/rules/plans';
import { create } from 'zustand';

import { useAccount } from '@/lib/session';

export type UpgradeReason = 'general' | 'advancedSearch' | 'harmonizer' | 'downloads';
type Offer = { open: boolean; reason: UpgradeReason };

const useStore = create<Offer>(() => ({ open: false, reason: 'general' }));

export const useUpgradeOffer = () => useStore();
export const useIsPaid = () => isPaidPlan(useAccount()?.plan);

export const planActions = {
  offerUpgrade: (reason: UpgradeReason) => useStore.setState({ open: true, reason }),
  closeOffer: () => useStore.setState({ open: false }),
};
