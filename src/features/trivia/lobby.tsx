import type { RoomView } from '@salterio/core/contracts/trivia';
import { roomPath } from '@salterio/core/trivia/link';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/cover';
import { QrCode } from '@/components/ui/qr-code';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { Motion } from '@/features/games/motion';
import { mediaSource } from '@/lib/media-source';
import { publicLink } from '@/lib/navigation';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

const SEAT = { width: '25%', alignItems: 'center', gap: 3, paddingHorizontal: 2 } as const;

export function Lobby({ room: { code, standings, hostId } }: { room: RoomView }) {
  const { t } = useTranslation();
  const link = publicLink(roomPath(code));
  return (
    <>
      <Card alignItems="center" padding={16} gap={6}>
        <Text variant="link" tone="secondary">
          {t('trivia.code')}
        </Text>
        <Text
          testID="room-code"
          fontSize={42}
          fontWeight="800"
          letterSpacing={6}
          tone="accent"
          userSelect="text"
          maxFontSizeMultiplier={1.2}>
          {code}
        </Text>
        <QrCode value={link} label={t('trivia.qr')} size={188} />
        <Button
          kind="soft"
          icon="share-outline"
          label={t('trivia.invite')}
          style={{ marginTop: 6 }}
          onPress={() => shareText(t('trivia.invitation', { code, link })).catch(toast.error)}
        />
      </Card>
      <SectionTitle title={t('trivia.players', { count: standings.length })} />
      <XStack flexWrap="wrap" rowGap={12}>
        {standings.map(({ userId, displayName, avatarUrl }) => (
          <Motion key={userId} name="pop" style={SEAT}>
            <Avatar name={displayName} picture={mediaSource(avatarUrl)} size={52} />
            <Text variant="link" numberOfLines={1} maxWidth="100%">
              {displayName}
            </Text>
            {userId === hostId && (
              <Text variant="caption" tone="accent">
                {t('trivia.host')}
              </Text>
            )}
          </Motion>
        ))}
      </XStack>
    </>
  );
}
