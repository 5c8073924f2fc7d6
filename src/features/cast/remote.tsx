import type { CastSession } from '@salterio/core/contracts/cast';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStayAwake } from '@/hooks/use-stay-awake';
import { useIsOffline } from '@/lib/connection';

import { CastBar } from './cast-bar';
import { PairingCard } from './pairing-card';
import { SessionSheet } from './session-sheet';
import { SetlistLink } from './setlist-link';
import { SlideStrip } from './slide-strip';
import { SourceButtons } from './source-buttons';
import { ThemePicker } from './theme-picker';
import { control } from './use-cast';
import { WallPreview } from './wall-preview';

type Props = { session: CastSession; sessions: CastSession[]; problem: ReactNode };

function statusOf({ screenConnected, following }: CastSession) {
  if (!screenConnected) return 'cast.waiting';
  return following ? 'cast.following' : 'cast.connected';
}

export function Remote({ session, sessions, problem }: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const offline = useIsOffline();
  const [sheetOpen, setSheetOpen] = useState(false);
  const slides = session.deck?.slides ?? [];
  useStayAwake();

  return (
    <Screen
      title={t('cast.title')}
      subtitle={t(offline ? 'common.offline' : statusOf(session))}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('cast.session')}
          onPress={() => setSheetOpen(true)}
        />
      }
      footer={<CastBar session={session} />}>
      {problem}
      <View flexDirection={wide ? 'row' : 'column'} gap={16}>
        <YStack gap={12} {...(wide && { width: '54%' })}>
          {!session.screenConnected && <PairingCard session={session} />}
          <WallPreview session={session} />
          {slides.length > 1 && (
            <SlideStrip
              slides={slides}
              current={session.index}
              onChoose={(index) => control(session, { index })}
            />
          )}
        </YStack>
        <YStack gap={16} {...(wide && { flex: 1 })}>
          <SourceButtons />
          <SetlistLink session={session} />
          <ThemePicker value={session.theme} onChange={(theme) => control(session, { theme })} />
        </YStack>
      </View>
      <SessionSheet
        open={sheetOpen}
        onClose={() => setSheetOpen(false)}
        session={session}
        sessions={sessions}
      />
    </Screen>
  );
}
