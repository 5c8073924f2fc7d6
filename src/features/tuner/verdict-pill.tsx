import { XStack } from '@tamagui/stacks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListeningBadge } from '@/components/ui/listening-badge';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import type { ListeningStatus } from '@/hooks/use-listening';
import { useSettled } from '@/hooks/use-settled';

import { useNoteNames } from './use-note-names';
import { useReading } from './use-tuner';

const ICONS = { flat: 'arrow-up', inTune: 'checkmark-circle', sharp: 'arrow-down' } as const;
const SPOKEN_AFTER_MS = 700;

/** Says what to do in a word and a sign, so that nothing rests on colour. */
export function VerdictPill({ status }: { status: ListeningStatus }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fullNameOf } = useNoteNames();
  const verdict = useReading((reading) => reading.verdict);
  const note = useReading(({ target }) => fullNameOf(target));
  const spoken = useSettled(verdict && `${note}: ${t(`tuner.states.${verdict}`)}`, SPOKEN_AFTER_MS);
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  const state =
    verdict ?? (status === 'listening' || status === 'interrupted' ? status : 'opening');
  const tone = verdict === 'inTune' ? 'onAccent' : 'text';
  return (
    <XStack
      role="status"
      alignSelf="center"
      alignItems="center"
      justifyContent="center"
      minWidth={172}
      minHeight={42}
      gap={8}
      paddingHorizontal={16}
      borderRadius={RADIUS.pill}
      backgroundColor={verdict === 'inTune' ? colors.success : colors.accentSoft}>
      {verdict ? (
        <Icon name={ICONS[verdict]} size={22} tone={tone} />
      ) : (
        <ListeningBadge size={26} active={status === 'listening'} />
      )}
      <Text
        testID="tuner-verdict"
        variant="heading"
        tone={tone}
        flexShrink={1}
        maxFontSizeMultiplier={1.4}>
        {t(`tuner.states.${state}`)}
      </Text>
    </XStack>
  );
}
