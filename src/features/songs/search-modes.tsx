import { searchModeSchema, type SearchMode } from '@salterio/core/contracts/songs';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui/segments';

export function SearchModes(choice: { value: SearchMode; onChange: (mode: SearchMode) => void }) {
  const { t } = useTranslation();
  const options = searchModeSchema.options.map((value) => ({
    value,
    label: t(`songs.modes.${value}`),
  }));
  return <Segments label={t('songs.mode')} options={options} {...choice} />;
}
