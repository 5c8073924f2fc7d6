import { formatChapter } from '@salterio/core/bible/passage';
import { XStack, YStack } from '@tamagui/stacks';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorNotice } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/preferences';

import { lookupProblem } from './lookup-problem';
import type { ReaderPlace } from './open-reader';
import { type Passage, usePassage } from './use-passage';
import { VerseText } from './verse-text';
import { WordlessVerse } from './wordless-verse';

type Look = { fontSize?: number; maxVerses?: number; onOpen?: (place: ReaderPlace) => void };

/** A passage under its reference and its version's label. */
export function PassageText(props: Look & { passage: Passage }) {
  const { passage, fontSize = 16, maxVerses, onOpen } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const shown = passage.verses.slice(0, maxVerses);
  const chapters = shown.map((verse) => formatChapter(verse, language));
  const severalChapters = new Set(chapters).size > 1;

  return (
    <YStack role="group" aria-label={passage.reference} gap={8}>
      <XStack flexWrap="wrap" alignItems="center" columnGap={8} rowGap={4}>
        <Text variant="heading" tone="accent" flexGrow={1} flexShrink={1}>
          {passage.reference}
        </Text>
        <Tag label={passage.version.label} />
      </XStack>
      {shown.map((verse, index) => (
        <Fragment key={index}>
          {severalChapters && chapters[index] !== chapters[index - 1] && (
            <Text variant="link" tone="secondary" paddingTop={4}>
              {chapters[index]}
            </Text>
          )}
          {typeof verse.text === 'string' && verse.text ? (
            <VerseText
              number={passage.verses.length > 1 ? verse.verse : undefined}
              text={verse.text}
              fontSize={fontSize}
            />
          ) : (
            <WordlessVerse verse={verse} onOpen={onOpen} />
          )}
        </Fragment>
      ))}
      {(passage.cut || shown.length < passage.verses.length) && (
        <Text variant="detail" tone="secondary">
          {t('bible.goesOn')}
        </Text>
      )}
    </YStack>
  );
}

/** The real text of a typed reference, or why there is none. */
export function PassageQuote({ reference, ...look }: Look & { reference: string }) {
  const language = useLanguage();
  const { data, error, refetch } = usePassage(reference);
  if (data?.kind === 'passage') return <PassageText passage={data} {...look} />;
  if (data) {
    const { title, hint } = lookupProblem(data, language);
    return <Notice tone="paid" icon="help-circle" text={`${title}. ${hint}`} />;
  }
  return (
    <YStack gap={8}>
      <Text variant="heading" tone="accent">
        {reference}
      </Text>
      {error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton rows={1} />}
    </YStack>
  );
}
