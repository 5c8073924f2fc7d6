import type { Testament } from '@salterio/core/bible/books';
import { formatVerse } from '@salterio/core/bible/passage';
import type { VerseHit } from '@salterio/core/contracts/bible';
import { foldedWords, foldText } from '@salterio/core/text/fold';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Chip, Strip } from '@/components/ui/chip';
import { PagedList } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { usePages } from '@/hooks/use-pages';
import { useLanguage } from '@/lib/preferences';

import { findVersion, searchVerses } from './bible-api';
import { openReader } from './open-reader';
import { useVersionId } from './store';

function HitCard({ hit, words }: { hit: VerseHit & { label: string }; words: string[] }) {
  const language = useLanguage();
  const pieces = hit.text.split(/([A-Za-zÀ-ÿ]+)/);
  const folded = pieces.map(foldText);
  const halfTyped = words.slice(-1).find((word) => !folded.includes(word));
  const matches = (word: string) =>
    words.includes(word) || (!!halfTyped && word.startsWith(halfTyped));

  return (
    <Tap feel="row" style={{ marginBottom: 8 }} onPress={() => openReader(hit)}>
      <Card gap={4}>
        <XStack alignItems="center" gap={8}>
          <Text variant="row" tone="accent" flex={1}>
            {formatVerse(hit, language)}
          </Text>
          <Text variant="caption" tone="tertiary">
            {hit.label}
          </Text>
        </XStack>
        <Text variant="reading" tone="secondary">
          {pieces.map((piece, index) =>
            matches(folded[index]) ? (
              <Text key={index} variant="reading" fontWeight="700">
                {piece}
              </Text>
            ) : (
              piece
            ),
          )}
        </Text>
      </Card>
    </Tap>
  );
}

export function WordResults({ query, header }: { query: string; header: ReactNode }) {
  const { t } = useTranslation();
  const versionId = useVersionId();
  const [testament, setTestament] = useState<Testament>();
  const words = foldedWords(query);
  const pages = usePages({
    queryKey: ['bible', 'words', versionId, query, testament],
    async fetchPage(cursor) {
      const { label } = await findVersion(versionId);
      const { items, next, ...count } = await searchVerses(versionId, {
        q: query,
        testament,
        cursor,
      });
      const idOf = ({ book, chapter, verse }: VerseHit) => `${book}.${chapter}.${verse}`;
      return { items: items.map((hit) => ({ ...hit, ...count, label, id: idOf(hit) })), next };
    },
  });
  const first = pages.data?.[0];

  return (
    <PagedList
      key={query}
      pages={pages}
      renderItem={(hit) => <HitCard hit={hit} words={words} />}
      empty={
        <EmptyState icon="search" title={t('bible.noVerses')} hint={t('bible.noVersesHint')} />
      }
      header={
        <YStack gap={4} paddingBottom={8}>
          {header}
          <Strip>
            {(['old', 'new'] as const).map((each) => (
              <Chip
                key={each}
                label={t(`bible.testaments.${each}`)}
                selected={testament === each}
                onPress={() => setTestament(testament === each ? undefined : each)}
              />
            ))}
          </Strip>
          {first && (
            <Text aria-live="polite" variant="link" tone="secondary" paddingHorizontal={4}>
              {first.approximate ? t('bible.approximate') : t('bible.hits', { count: first.total })}
            </Text>
          )}
        </YStack>
      }
    />
  );
}
