import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { planActions } from '@/features/plans/store';

import { useRemaining } from './use-remaining';

/** How many generations the Free plan has left. */
export function Allowance() {
  const { t } = useTranslation();
  const count = useRemaining();
  if (count === null) return null;
  return (
    <Notice
      icon="diamond"
      tone={count > 0 ? 'accent' : 'paid'}
      text={count > 0 ? t('harmonizer.remaining', { count }) : t('harmonizer.noneLeft')}
      action={{ label: t('plans.seePro'), onPress: () => planActions.offerUpgrade('harmonizer') }}
    />
  );
}
