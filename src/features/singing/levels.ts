import { singingLevels } from '@salterio/core/singing/level';

import { useLanguage } from '@/lib/preferences';
import hymnal from '@content/melodies.json';
import source from '@content/singing/levels.json';

const LEVELS = {
  es: singingLevels(source, hymnal.melodies, 'es'),
  pt: singingLevels(source, hymnal.melodies, 'pt'),
};

export const useSingingLevels = () => LEVELS[useLanguage()];
