import { roomCodeIn, roomPath } from '@salterio/core/trivia/link';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { QrScanner } from '@/components/ui/qr-scanner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { GAME_WIDTH } from '@/features/games/layout';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

export function RoomScanScreen() {
  const { t } = useTranslation();

  function enter(text: string) {
    const code = roomCodeIn(text);
    if (!code) return toast.show(t('trivia.notARoom'));
    haptics.success();
    router.replace(roomPath(code));
  }

  return (
    <Screen title={t('trivia.scan')} maxWidth={GAME_WIDTH}>
      <QrScanner onScan={enter} />
      <Text tone="secondary" textAlign="center">
        {t('trivia.aim')}
      </Text>
      <Button
        kind="plain"
        label={t('trivia.typeCode')}
        onPress={() => router.dismissTo('/games/trivia')}
      />
    </Screen>
  );
}
