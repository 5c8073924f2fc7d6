import type { CastSession } from '@salterio/core/contracts/cast';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ShortCode } from '@/components/ui/short-code';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

/** Wraps only before a dot, hyphen or slash, which shows that the next line goes on without a space. */
function Address({ url }: { url: string }) {
  const address = url.replace(/^https:\/\//, '');
  return (
    <XStack
      accessible
      role="group"
      aria-label={address}
      flexWrap="wrap"
      justifyContent="center"
      alignSelf="stretch">
      {address.split(/\b(?=[./-])/).map((piece, index) => (
        <Text
          key={index}
          variant={address.length > 28 ? 'row' : 'heading'}
          textAlign="center"
          maxWidth="100%"
          maxFontSizeMultiplier={1.2}>
          {piece}
        </Text>
      ))}
    </XStack>
  );
}

/** What to type into the church screen. */
export function PairingCard({ session: { code, screenUrl } }: { session: CastSession }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card alignItems="center" gap={4} paddingTop={18} paddingBottom={6}>
      <Text tone="secondary" textAlign="center">
        {t('cast.stepOpen')}
      </Text>
      <Address url={screenUrl} />
      <Text tone="secondary" textAlign="center">
        {t('cast.stepCode')}
      </Text>
      <View
        marginTop={6}
        paddingVertical={8}
        alignSelf="stretch"
        borderRadius={RADIUS.field}
        backgroundColor={colors.accentSoft}>
        <ShortCode code={code} />
      </View>
      <Button
        kind="plain"
        icon="share-outline"
        label={t('cast.sendCode')}
        onPress={() => shareText(t('cast.invitation', { url: screenUrl, code })).catch(toast.error)}
      />
    </Card>
  );
}
