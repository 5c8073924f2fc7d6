import { CHAPTERS } from '@salterio/core/singing/level';
import { nearestVoiceType } from '@salterio/core/singing/voice';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { Group, GroupRow } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { BoardsButton } from '@/features/games/boards-button';
import { GAME_WIDTH } from '@/features/games/layout';
import { BANNER, Poster } from '@/features/games/poster';
import { Stars } from '@/features/games/stars';
import { useProgress } from '@/features/games/store';

import { useSingingLevels } from './levels';
import { useVoiceCentre } from './store';
import { VoicePicker } from './voice-picker';

const HUES = { pitch: 'violet', ear: 'river', hymns: 'rose' } as const;

const openLevel = (number: number) => router.push(`/games/singing/${number}`);

export function SingingLevelsScreen() {
  const { t } = useTranslation();
  const levels = useSingingLevels();
  const { scores, stars } = useProgress('psalmist');
  const centre = useVoiceCentre();
  const [isChoosingVoice, setIsChoosingVoice] = useState(false);
  const next = levels.find(({ number }) => !stars[number - 1]);

  return (
    <Screen
      title={t('games.names.psalmist')}
      actions={<BoardsButton game="psalmist" />}
      maxWidth={GAME_WIDTH}
      footer={
        next && (
          <Button
            large
            icon="mic"
            label={t('games.level', { number: next.number })}
            onPress={() => openLevel(next.number)}
          />
        )
      }>
      <Poster game="psalmist" style={{ ...BANNER, borderRadius: RADIUS.card }} />
      <Group>
        <GroupRow
          icon="mic"
          label={t('singing.voice.title')}
          value={t(
            centre === null
              ? 'singing.voice.unknown'
              : `singing.voice.names.${nearestVoiceType(centre)}`,
          )}
          onPress={() => setIsChoosingVoice(true)}
        />
      </Group>
      {CHAPTERS.map((chapter) => (
        <YStack key={chapter}>
          <SectionTitle title={t(`singing.chapters.${chapter}.name`)} />
          <Text variant="detail" tone="secondary" marginBottom={8}>
            {t(`singing.chapters.${chapter}.hint`)}
          </Text>
          {levels
            .filter((level) => level.chapter === chapter)
            .map(({ number, title }) => (
              <Row
                key={number}
                title={title}
                subtitle={
                  scores[number - 1] ? t('games.best', { score: scores[number - 1] }) : undefined
                }
                current={number === next?.number}
                leading={<Cover hue={HUES[chapter]} size={44} text={String(number)} />}
                trailing={<Stars count={stars[number - 1] ?? 0} />}
                onPress={() => openLevel(number)}
              />
            ))}
        </YStack>
      ))}
      <Sheet
        open={isChoosingVoice}
        onClose={() => setIsChoosingVoice(false)}
        title={t('singing.voice.title')}
        subtitle={t('singing.voice.hint')}>
        <VoicePicker onChosen={() => setIsChoosingVoice(false)} />
      </Sheet>
    </Screen>
  );
}
