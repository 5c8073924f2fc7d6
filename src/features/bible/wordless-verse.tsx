import { formatVerse, type PassageVerse } from '@salterio/core/bible/passage';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useLanguage } from '@/lib/preferences';

import type { ReaderPlace } from './open-reader';

type Props = { verse: PassageVerse; onOpen?: (place: ReaderPlace) => void };

/** Stands for a verse that this version leaves empty, and points to its words if it has them. */
export function WordlessVerse({ verse: { book, verse, text }, onOpen }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (typeof text === 'string') {
    return <Notice tone="secondary" text={t('bible.verseOmitted', { verse })} />;
  }
  const place = { book, ...text };
  return (
    <Notice
      icon="return-down-forward"
      text={t('bible.verseMoved', { verse, place: formatVerse(place, language) })}
      action={onOpen && { label: t('bible.goThere'), onPress: () => onOpen(place) }}
    />
  );
}
