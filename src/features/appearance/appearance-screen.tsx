import { languageSchema } from '@salterio/core/contracts/common';
import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Segments } from '@/components/ui/segments';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { Grid } from '@/components/ui/tile';
import { ACCENTS, deriveColors, type Accent } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { preferenceActions, useAccent, useAppearance, useLanguage } from '@/lib/preferences';

const THEMES = ['system', 'light', 'dark'] as const;

function Swatch({ accent }: { accent: Accent }) {
  const { t } = useTranslation();
  const chosen = useAccent() === accent;
  const sample = deriveColors(useColors().scheme, accent);
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      style={{ alignItems: 'center', gap: 6 }}
      onPress={() => preferenceActions.change({ accent })}>
      <View
        width={44}
        height={44}
        borderRadius={22}
        alignItems="center"
        justifyContent="center"
        backgroundColor={sample.accent}>
        {chosen && <Icon name="checkmark" size={24} tone="onAccent" />}
      </View>
      <Text variant="link" tone={chosen ? 'accent' : 'secondary'}>
        {t(`appearance.accents.${accent}`)}
      </Text>
    </Tap>
  );
}

export function AppearanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appearance.title')}>
      <SectionTitle title={t('appearance.language')} />
      <Segments
        label={t('appearance.language')}
        options={languageSchema.options.map((value) => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        value={useLanguage()}
        onChange={(language) => preferenceActions.change({ language })}
      />
      <SectionTitle title={t('appearance.theme')} />
      <Segments
        label={t('appearance.theme')}
        options={THEMES.map((value) => ({ value, label: t(`appearance.themes.${value}`) }))}
        value={useAppearance()}
        onChange={(appearance) => preferenceActions.change({ appearance })}
      />
      <SectionTitle title={t('appearance.accent')} />
      <Card role="radiogroup" aria-label={t('appearance.accent')} paddingVertical={18}>
        <Grid columns={3} gap={16}>
          {(Object.keys(ACCENTS) as Accent[]).map((accent) => (
            <Swatch key={accent} accent={accent} />
          ))}
        </Grid>
      </Card>
    </Screen>
  );
}
