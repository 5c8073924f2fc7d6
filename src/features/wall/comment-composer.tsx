import { MAX_COMMENT_LENGTH } from '@salterio/core/rules/wall';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { SuspensionNotice } from '@/features/moderation/suspension';
import { errorText } from '@/lib/i18n/error-text';
import { useAccount } from '@/lib/session';

import { commentActions, useCommentDraft } from './comment-store';

const COUNTER_FROM = 0.8 * MAX_COMMENT_LENGTH;
const ONE_LINE = /^.{0,24}$/;

export function CommentComposer({ postId, ref }: { postId: string; ref?: Ref<TextInput> }) {
  const { t } = useTranslation();
  const text = useCommentDraft(postId);
  const { mutate, isPending, error } = useMutation({ mutationFn: commentActions.send });
  if (useAccount()?.suspended) return <SuspensionNotice />;

  return (
    <XStack alignItems="flex-start" gap={6}>
      <View flex={1}>
        <TextField
          ref={ref}
          multiline
          // On a phone the field grows with its text; in a browser it must be told to.
          numberOfLines={Platform.select({ web: ONE_LINE.test(text) ? 1 : 3 })}
          hideLabel
          label={t('wall.comments.write')}
          placeholder={t('wall.comments.write')}
          maxLength={MAX_COMMENT_LENGTH}
          value={text}
          hint={text.length >= COUNTER_FROM ? `${text.length} / ${MAX_COMMENT_LENGTH}` : undefined}
          error={error ? errorText(error) : undefined}
          style={styles.field}
          onChangeText={(typed) => commentActions.type(postId, typed)}
        />
      </View>
      <IconButton
        kind="primary"
        size={44}
        icon="arrow-up"
        label={t('wall.comments.send')}
        disabled={isPending || !text.trim()}
        onPress={() => mutate(postId)}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 44, maxHeight: 120, paddingVertical: 11, borderRadius: 22 },
});
