import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/lib/preferences';

const TENTHS = { minimumFractionDigits: 1, maximumFractionDigits: 1, useGrouping: false };

/** A frequency to a tenth, as the user's language writes numbers. */
export function useHertzText() {
  const { t } = useTranslation();
  const { format } = new Intl.NumberFormat(useLanguage(), TENTHS);
  return (hertz: number) => t('tuner.hertz', { hertz: format(hertz) });
}
