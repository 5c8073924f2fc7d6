import { HARMONY_VOICES } from '@salterio/core/harmonizer/voices';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

import { PART_LOOKS } from './part-look';
import { takeActions, useChosenVoices } from './store';

export function VoiceOptions({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const voices = useChosenVoices();
  return (
    <YStack role="group" aria-label={t('harmonizer.voices')} gap={8}>
      {HARMONY_VOICES.map((voice) => {
        const chosen = voices.includes(voice);
        return (
          <Tap
            key={voice}
            feel="row"
            role="checkbox"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => takeActions.toggleVoice(voice)}>
            <Card
              flexDirection="row"
              alignItems="center"
              gap={12}
              padding={12}
              borderWidth={1}
              borderColor={chosen ? colors.accent : colors.hairline}>
              <Cover {...PART_LOOKS[voice]} size={40} radius={20} />
              <YStack flex={1}>
                <Text variant="row">{t(`harmonizer.parts.${voice}`)}</Text>
                <Text variant="detail" tone="secondary">
                  {t(`harmonizer.voiceHints.${voice}`)}
                </Text>
              </YStack>
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tone={chosen ? 'accent' : 'tertiary'}
              />
            </Card>
          </Tap>
        );
      })}
    </YStack>
  );
}
