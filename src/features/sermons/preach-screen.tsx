import { findCitations } from '@salterio/core/bible/citations';
import type { SermonOutline } from '@salterio/core/contracts/sermons';
import { writtenPoints } from '@salterio/core/sermons/outline';
import { MINUTE_MS } from '@salterio/core/time';
import { XStack, YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { PassageQuote } from '@/features/bible/passage-quote';
import { TextSizeButton, TextSizeStepper } from '@/features/bible/text-size';
import { passageIn, usePassage } from '@/features/bible/use-passage';
import { useReferenceReader } from '@/features/bible/use-reference-reader';
import { CastBar } from '@/features/cast/cast-bar';
import { castFromAnywhere } from '@/features/cast/cast-from-anywhere';
import { useCast } from '@/features/cast/use-cast';
import { useRecord } from '@/features/sync/collection';
import { useStayAwake } from '@/hooks/use-stay-awake';
import { useLanguage } from '@/lib/preferences';
import { rememberedStore } from '@/lib/storage/remembered';
import { toast } from '@/lib/toast';

import { MissingOutline } from './missing-outline';
import { outlineDeck } from './outline-outputs';
import { outlines } from './store';

const FONT_SIZES = { min: 18, max: 46, step: 4 };
const TITLE_SCALE = 1.2;
const QUOTE_SCALE = 0.85;

const usePulpit = rememberedStore('pulpit', { fontSize: 26 });
const resize = (fontSize: number) => void usePulpit.setState({ fontSize });

function useMinutesOpen(): number {
  const [minutes, setMinutes] = useState(0);
  useEffect(() => {
    const start = Date.now();
    const timer = setInterval(
      () => setMinutes(Math.round((Date.now() - start) / MINUTE_MS)),
      MINUTE_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return minutes;
}

/** A point, whose references unfold to their text without leaving the page. */
function Point({ number, text, fontSize }: { number: number; text: string; fontSize: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const reader = useReferenceReader();
  const [unfolded, setUnfolded] = useState<string>();
  const citations = reader ? findCitations(text, reader, language) : [];
  const references = citations.filter(({ reading }) => reading.kind === 'passage');

  return (
    <YStack gap={4} paddingTop={8}>
      <Text role="heading" variant="heading" tone="accent">
        {t('sermons.point', { number })}
      </Text>
      <Text fontSize={fontSize} lineHeight={Math.round(fontSize * 1.4)} fontWeight="500">
        {text}
      </Text>
      <XStack flexWrap="wrap" columnGap={8}>
        {references.map((each) => (
          <Chip
            key={each.index}
            icon="book-outline"
            label={each.text}
            selected={unfolded === each.text}
            onPress={() => setUnfolded(unfolded === each.text ? undefined : each.text)}
          />
        ))}
      </XStack>
      {unfolded !== undefined && (
        <Card>
          <PassageQuote reference={unfolded} fontSize={fontSize * QUOTE_SCALE} />
        </Card>
      )}
    </YStack>
  );
}

function Pulpit({ outline }: { outline: SermonOutline }) {
  const { t } = useTranslation();
  const chosenSize = usePulpit().fontSize;
  // The size chosen here takes the place of the phone's, which would enlarge it a second time.
  const fontSize = chosenSize / useWindowDimensions().fontScale;
  const [sizing, setSizing] = useState(false);
  const minutes = useMinutesOpen();
  const reference = outline.passage.trim();
  const passage = passageIn(usePassage(reference).data);
  const { session } = useCast();
  useStayAwake();

  return (
    <Screen
      title={t('sermons.minutes', { minutes })}
      footer={
        (sizing || session?.deck) && (
          <>
            {sizing && <TextSizeStepper {...FONT_SIZES} value={chosenSize} onChange={resize} />}
            {session?.deck && <CastBar session={session} />}
          </>
        )
      }
      actions={
        <>
          <TextSizeButton open={sizing} onChange={setSizing} />
          <IconButton
            icon="tv-outline"
            label={t('cast.action')}
            onPress={() => castFromAnywhere(outlineDeck(outline, passage)).catch(toast.error)}
          />
        </>
      }>
      <Text role="heading" variant="largeTitle" fontSize={fontSize * TITLE_SCALE}>
        {outline.title.trim() || t('sermons.untitled')}
      </Text>
      {reference !== '' && (
        <Card>
          <PassageQuote reference={reference} fontSize={fontSize * QUOTE_SCALE} />
        </Card>
      )}
      {writtenPoints(outline).map((point, index) => (
        <Point key={index} number={index + 1} text={point} fontSize={fontSize} />
      ))}
    </Screen>
  );
}

export function PreachScreen() {
  const outline = useRecord(outlines, useLocalSearchParams<{ id: string }>().id);
  return outline ? <Pulpit outline={outline} /> : <MissingOutline />;
}
