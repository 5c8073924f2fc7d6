import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { SettingRow } from '@/features/games/setting-row';

type Props = SheetControl & { onRestart: () => void; onLeave: () => void };

export function PauseSheet({ onRestart, onLeave, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('sanctuary.paused')}>
      <Button large icon="play" label={t('sanctuary.resume')} onPress={sheet.onClose} />
      <XStack gap={10}>
        <Button
          kind="neutral"
          icon="refresh"
          label={t('sanctuary.restart')}
          style={{ flex: 1 }}
          onPress={onRestart}
        />
        <Button
          kind="neutral"
          icon="map"
          label={t('sanctuary.toMap')}
          style={{ flex: 1 }}
          onPress={onLeave}
        />
      </XStack>
      <Group>
        <SettingRow name="calmMode" icon="leaf" hint={t('sanctuary.calmModeHint')} />
        <SettingRow name="music" icon="musical-notes" />
        <SettingRow name="sounds" icon="volume-high" />
      </Group>
    </Sheet>
  );
}
