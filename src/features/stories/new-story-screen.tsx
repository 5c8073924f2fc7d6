import { View } from '@tamagui/core';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { FORM_WIDTH, RADIUS } from '@/constants/metrics';
import { previewUri } from '@/features/media/kept-files';
import { pickMedia } from '@/features/media/pick-media';
import { SuspensionNotice } from '@/features/moderation/suspension';
import { membersOnly } from '@/features/people/members-only';
import { SendButton } from '@/features/wall/send-button';
import { toast } from '@/lib/toast';

import { storyActions, useStoryDraft } from './store';
import { FILL, VideoPreview } from './video-preview';

async function pick(camera: boolean) {
  const picked = await pickMedia({ videos: true, camera });
  if (picked) storyActions.setDraft(picked);
}

function NewStory() {
  const { t } = useTranslation();
  const draft = useStoryDraft();
  const [uploaded, setUploaded] = useState(0);
  const sending = useMutation({ mutationFn: () => storyActions.publish(setUploaded) });
  const frame = { kind: 'modal', title: t('stories.new'), maxWidth: FORM_WIDTH } as const;

  function onSuccess() {
    toast.show(t('stories.published'));
    router.dismissTo('/community');
  }

  function discard() {
    storyActions.setDraft(null);
    sending.reset();
  }

  if (!draft) {
    return (
      <Screen {...frame}>
        <SuspensionNotice />
        <EmptyState
          icon="images-outline"
          title={t('stories.invitation')}
          hint={t('stories.invitationHint')}
          action={{ label: t('stories.choose'), icon: 'images', onPress: () => pick(false) }}>
          {Platform.OS !== 'web' && (
            <Button
              kind="soft"
              icon="camera"
              label={t('stories.camera')}
              onPress={() => pick(true)}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      scroll={false}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('wall.compose.discard')}
          disabled={sending.isPending}
          onPress={discard}
        />
      }
      footer={
        <SendButton
          label={t('stories.publish')}
          audience={t('stories.audience')}
          sending={sending}
          uploaded={uploaded}
          onPress={() => sending.mutate(undefined, { onSuccess })}
        />
      }>
      <View
        position="relative"
        flex={1}
        marginBottom={6}
        overflow="hidden"
        borderRadius={RADIUS.card}
        backgroundColor="#000000">
        {draft.kind === 'video' ? (
          <VideoPreview uri={previewUri(draft)} />
        ) : (
          <Image
            source={previewUri(draft)}
            accessibilityLabel={t('wall.compose.photo')}
            contentFit="contain"
            style={FILL}
          />
        )}
      </View>
    </Screen>
  );
}

export const NewStoryScreen = membersOnly(NewStory);
