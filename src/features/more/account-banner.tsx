import { profileInstrumentSchema, type Account } from '@salterio/core/contracts/accounts';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/cover';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { ACCENTS, atOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { mediaSource } from '@/lib/media-source';
import { useAccent } from '@/lib/preferences';

const BAND_HEIGHT = 64;
/** A psaltery's strings, as shares of the band's height. */
const STRINGS = [0.2, 0.26, 0.33, 0.42, 0.53, 0.66, 0.82, 1];

function Band() {
  const [deep] = ACCENTS[useAccent()];
  return (
    <LinearGradient
      colors={[atOpacity(deep, 0.62), deep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.band}>
      {STRINGS.map((share) => (
        <View key={share} width={2} height={share * BAND_HEIGHT} backgroundColor="#FFFFFF4D" />
      ))}
    </LinearGradient>
  );
}

export function AccountBanner({ account }: { account: Account }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { displayName, avatarUrl, authSubject, church, role } = account;
  const instrument = profileInstrumentSchema
    .exclude(['other', 'none'])
    .safeParse(account.instrument).data;

  return (
    <Card padding={0} gap={0} overflow="hidden">
      <Band />
      <YStack padding={14} paddingTop={0} gap={8}>
        <XStack marginTop={-34} alignItems="flex-end" justifyContent="space-between">
          <View position="relative" padding={3} borderRadius={40} backgroundColor={colors.card}>
            <Avatar
              name={displayName}
              picture={avatarUrl ? mediaSource(avatarUrl) : null}
              size={72}
            />
          </View>
          <Button
            kind="plain"
            icon="create-outline"
            label={t('accounts.profile.title')}
            style={styles.edit}
            onPress={() => router.push('/edit-profile')}
          />
        </XStack>
        <YStack>
          <Text variant="section" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="detail" tone="secondary" numberOfLines={1}>
            {authSubject}
          </Text>
        </YStack>
        <XStack flexWrap="wrap" gap={6}>
          {instrument && (
            <Tag icon="musical-note" label={t(`accounts.instruments.${instrument}`)} />
          )}
          {church && <Tag icon="location" label={church.city} />}
          {role === 'moderator' && <Tag icon="shield-checkmark" label={t('more.moderation')} />}
        </XStack>
      </YStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {
    height: BAND_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 14,
    paddingRight: 24,
  },
  edit: { flexShrink: 1, paddingHorizontal: 4 },
});
