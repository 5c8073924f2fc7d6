import { MINUTE_MS } from '@salterio/core/time';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/lib/preferences';

function everyMinute(onTick: () => void) {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

/** "hace 5 min", kept current, and the date after a week. Hermes has no RelativeTimeFormat. */
export function useTimeAgo(instant: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const minutes = useSyncExternalStore(everyMinute, () =>
    Math.floor((Date.now() - Date.parse(instant)) / MINUTE_MS),
  );
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);

  if (minutes < 1) return t('wall.ago.now');
  if (hours < 1) return t('wall.ago.minutes', { minutes });
  if (days < 1) return t('wall.ago.hours', { hours });
  if (days < 7) return t('wall.ago.days', { count: days });
  return new Date(instant).toLocaleDateString(language, { dateStyle: 'medium' });
}
