import type { RoomView } from '@salterio/core/contracts/trivia';
import { roomPath } from '@salterio/core/trivia/link';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/cover';
import { QrCode } from '@/components/ui/qr-code';
import { SectionTitle } from '@/components/ui/section-title';
import { ShortCode } from '@/components/ui/short-code';
import { Text } from '@/components/ui/text';
import { Motion } from '@/features/games/motion';
import { useTextWidth } from '@/hooks/use-text-width';
import { mediaSource } from '@/lib/media-source';
import { publicLink } from '@/lib/navigation';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

const SEAT = { alignItems: 'center', gap: 3, paddingHorizontal: 2 } as const;

export function Lobby({ room: { code, standings, hostId } }: { room: RoomView }) {
  const { t } = useTranslation();
  const width = useTextWidth() < 440 ? '33.33%' : '25%';
  const link = publicLink(roomPath(code));
  return (
    <>
      <Card alignItems="center" padding={16} gap={6}>
        <Text variant="link" tone="secondary">
          {t('trivia.code')}
        </Text>
        <ShortCode testID="room-code" code={code} />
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
          <Motion key={userId} name="pop" style={{ ...SEAT, width }}>
            <Avatar name={displayName} picture={mediaSource(avatarUrl)} size={52} />
            <Text
              variant="link"
              textAlign="center"
              numberOfLines={2}
              maxWidth="100%"
              maxFontSizeMultiplier={1.2}>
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
