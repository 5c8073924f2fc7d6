import { CAST_THEME_IDS, CAST_THEMES, type CastTheme } from '@salterio/core/cast/themes';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Group } from '@/components/ui/group';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

type Props = { value: CastTheme; onChange: (theme: CastTheme) => void };

export function ThemePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Group title={t('cast.theme')}>
      <XStack role="radiogroup" aria-label={t('cast.theme')} padding={10} gap={4}>
        {CAST_THEME_IDS.map((id) => {
          const { top, bottom, text } = CAST_THEMES[id];
          const chosen = id === value;
          return (
            <Tap
              key={id}
              role="radio"
              aria-checked={chosen}
              style={styles.option}
              onPress={() => onChange(id)}>
              <View
                aria-hidden
                padding={2}
                borderWidth={2}
                borderRadius={RADIUS.field}
                borderColor={chosen ? colors.accent : 'transparent'}>
                <LinearGradient
                  colors={[top, bottom]}
                  style={[styles.swatch, { borderColor: colors.hairline }]}>
                  <Text variant="row" color={text} allowFontScaling={false}>
                    Aa
                  </Text>
                </LinearGradient>
              </View>
              <Text variant="caption" textAlign="center" tone={chosen ? 'accent' : 'secondary'}>
                {t(`cast.themes.${id}`)}
              </Text>
            </Tap>
          );
        })}
      </XStack>
    </Group>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: 3 },
  swatch: {
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
});
