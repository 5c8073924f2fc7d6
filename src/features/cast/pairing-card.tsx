import type { CastSession } from '@salterio/core/contracts/cast';
import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

/** What to type into the church screen. */
export function PairingCard({ session: { code, screenUrl } }: { session: CastSession }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card alignItems="center" gap={4} paddingTop={18} paddingBottom={6}>
      <Text tone="secondary" textAlign="center">
        {t('cast.stepOpen')}
      </Text>
      <Text variant="heading" textAlign="center" maxWidth="100%">
        {screenUrl.replace(/^https:\/\//, '')}
      </Text>
      <Text tone="secondary" textAlign="center">
        {t('cast.stepCode')}
      </Text>
      <View
        marginTop={6}
        paddingVertical={8}
        paddingLeft={24}
        paddingRight={18}
        borderRadius={RADIUS.field}
        backgroundColor={colors.accentSoft}>
        <Text variant="largeTitle" tone="accent" letterSpacing={6} tabular allowFontScaling={false}>
          {code}
        </Text>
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
