import { difficultySchema } from '@salterio/core/contracts/trivia';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui/segments';

import { triviaActions, useDifficulty } from './store';

export function DifficultyPicker() {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('trivia.difficulty')}
      options={difficultySchema.options.map((value) => ({
        value,
        label: t(`trivia.difficulties.${value}`),
      }))}
      value={useDifficulty()}
      onChange={(difficulty) => triviaActions.change({ difficulty })}
    />
  );
}
