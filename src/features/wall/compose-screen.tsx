import { MAX_POST_LENGTH, MAX_VERSE_REF_LENGTH, missingField } from '@salterio/core/rules/wall';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { askToConfirm } from '@/components/ui/confirm';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { PassageQuote } from '@/features/bible/passage-quote';
import { membersOnly, type Member } from '@/features/people/members-only';
import { useSettled } from '@/hooks/use-settled';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

import { draftActions, hasContent, useDraft } from './draft-store';
import { PhotoField } from './photo-field';
import { WALL_WIDTH } from './post-list';
import { SendButton } from './send-button';
import { SongField } from './song-field';
import { TypePicker } from './type-picker';

/** Longer than for a search: half a reference is an error, which should not flash up. */
const REFERENCE_PAUSE_MS = 700;

function Composer({ account }: Member) {
  const { t } = useTranslation();
  const { verseRef: givenRef } = useLocalSearchParams<{ verseRef?: string }>();
  const draft = useDraft();
  const { type, text, verseRef, song, image } = draft;
  const quoted = useSettled(verseRef.trim(), REFERENCE_PAUSE_MS);
  const [tried, setTried] = useState(false);
  const [uploaded, setUploaded] = useState(0);
  const sending = useMutation({
    mutationFn: () => draftActions.publish(account.language, setUploaded),
  });
  const missing = missingField(draft);

  useEffect(() => {
    if (givenRef) draftActions.change({ type: 'verse', verseRef: givenRef });
  }, [givenRef]);

  function publish() {
    setTried(true);
    if (missing) return haptics.failure();
    sending.mutate(undefined, {
      onSuccess(whole) {
        if (whole === null) return;
        toast.show(t(whole ? 'wall.compose.published' : 'wall.compose.publishedEarlier'));
        if (whole) router.dismissTo('/community');
      },
    });
  }

  async function discard() {
    const confirmed = await askToConfirm({
      title: t('wall.compose.discardTitle'),
      message: t('wall.compose.discardMessage'),
      confirmLabel: t('wall.compose.discard'),
      danger: true,
    });
    if (!confirmed) return;
    draftActions.clear();
    sending.reset();
    setTried(false);
  }

  return (
    <Screen
      kind="modal"
      title={t('wall.compose.title')}
      maxWidth={WALL_WIDTH}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('wall.compose.discard')}
          disabled={!hasContent(draft) || sending.isPending}
          onPress={discard}
        />
      }
      footer={
        <SendButton
          label={t('wall.compose.publish')}
          audience={t('wall.compose.audience')}
          sending={sending}
          uploaded={uploaded}
          onPress={publish}
        />
      }>
      <TypePicker value={type} onChange={(chosen) => draftActions.change({ type: chosen })} />
      <TextField
        multiline
        label={t('wall.compose.text')}
        placeholder={t(`wall.compose.placeholders.${type}`)}
        maxLength={MAX_POST_LENGTH}
        readOnly={sending.isPending}
        value={text}
        hint={`${text.length} / ${MAX_POST_LENGTH}`}
        error={tried && missing === 'text' ? t('wall.compose.textMissing') : undefined}
        style={{ minHeight: type === 'verse' ? 84 : 140 }}
        onChangeText={(typed) => draftActions.change({ text: typed })}
      />
      {type === 'arrangement' && (
        <SongField song={song} onChange={(chosen) => draftActions.change({ song: chosen })} />
      )}
      <TextField
        label={t(type === 'verse' ? 'wall.compose.verse' : 'wall.compose.optionalVerse')}
        placeholder={t('wall.compose.verseExample')}
        maxLength={MAX_VERSE_REF_LENGTH}
        autoCorrect={false}
        readOnly={sending.isPending}
        value={verseRef}
        error={tried && missing === 'verseRef' ? t('wall.compose.verseMissing') : undefined}
        onChangeText={(typed) => draftActions.change({ verseRef: typed })}
      />
      {quoted !== '' && (
        <Card>
          <PassageQuote reference={quoted} maxVerses={4} />
        </Card>
      )}
      <PhotoField photo={image?.local} onChange={draftActions.setImage} />
    </Screen>
  );
}

export const ComposeScreen = membersOnly(Composer);
