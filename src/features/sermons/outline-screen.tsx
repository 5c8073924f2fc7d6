import type { OutlineDraft, SermonOutline } from '@salterio/core/contracts/sermons';
import { MAX_BIBLE_QUERY_LENGTH } from '@salterio/core/rules/bible';
import { MAX_OUTLINE_POINTS, MAX_OUTLINE_TITLE_LENGTH } from '@salterio/core/rules/sermons';
import { isBlankOutline, withDraft } from '@salterio/core/sermons/outline';
import { XStack } from '@tamagui/stacks';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { PassageQuote } from '@/features/bible/passage-quote';
import { passageIn, usePassage } from '@/features/bible/use-passage';
import { useRecord, useSyncReady } from '@/features/sync/collection';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { useSettled } from '@/hooks/use-settled';
import { useIsOffline } from '@/lib/connection';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { MissingOutline } from './missing-outline';
import { OutlineMenu } from './outline-menu';
import { PointList } from './point-list';
import { outlines } from './store';
import { SuggestButton } from './suggest-button';
import { useOutlineEditor } from './use-outline-editor';

const FOLDED_VERSES = 3;

/** Long enough that half a reference is not called a wrong one. */
const REFERENCE_PAUSE_MS = 700;

function OutlineEditor({ id, stored }: { id: string; stored?: SermonOutline }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const typing = useKeyboardOpen();
  const { outline, change, failed } = useOutlineEditor(id, stored);
  const reference = useSettled(outline.passage.trim(), REFERENCE_PAUSE_MS);
  const passage = passageIn(usePassage(reference).data);
  const [unfolded, setUnfolded] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  useLeaveGuard(failed, {
    title: t('sermons.notSaved'),
    message: t('sermons.notSavedHint'),
    confirmLabel: t('sermons.leave'),
  });

  function removePoint(index: number) {
    const point = outline.points[index];
    change({ points: outline.points.toSpliced(index, 1) });
    if (!point.trim()) return;
    toast.show(t('sermons.pointRemoved'), {
      label: t('common.undo'),
      onPress() {
        const now = outlines.get(id);
        if (now)
          outlines
            .save({ ...now, points: now.points.toSpliced(index, 0, point) })
            .catch(toast.error);
      },
    });
  }

  function accept(draft: OutlineDraft) {
    const joined = withDraft(outline, draft);
    change(joined);
    if (joined.points.length === MAX_OUTLINE_POINTS) {
      toast.show(t('sermons.full', { count: MAX_OUTLINE_POINTS }));
    }
  }

  return (
    <Screen
      title={t('sermons.outline')}
      subtitle={stored && !failed ? t(offline ? 'sermons.savedHere' : 'sermons.saved') : undefined}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.options')}
          disabled={!stored}
          onPress={() => setMenuOpen(true)}
        />
      }
      footer={
        failed ? (
          <Notice
            tone="danger"
            text={t('sermons.notSaved')}
            action={{ label: t('common.retry'), onPress: () => change({}) }}
          />
        ) : (
          !typing && (
            <Button
              large
              icon="reader-outline"
              label={t('sermons.preach')}
              disabled={!stored || isBlankOutline(outline)}
              onPress={() => router.push(`/sermons/${id}/preach`)}
            />
          )
        )
      }>
      <TextField
        label={t('sermons.titleField')}
        placeholder={t('sermons.titlePlaceholder')}
        maxLength={MAX_OUTLINE_TITLE_LENGTH}
        value={outline.title}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        label={t('sermons.passage')}
        placeholder={t('sermons.passagePlaceholder')}
        autoCorrect={false}
        maxLength={MAX_BIBLE_QUERY_LENGTH}
        value={outline.passage}
        onChangeText={(text) => change({ passage: text })}
      />
      {reference !== '' && (
        <Card gap={0}>
          <PassageQuote reference={reference} maxVerses={unfolded ? undefined : FOLDED_VERSES} />
          {passage && passage.verses.length > FOLDED_VERSES && (
            <Button
              kind="plain"
              label={t(unfolded ? 'sermons.fold' : 'sermons.unfold')}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
        </Card>
      )}
      <XStack alignItems="center" gap={8}>
        <Text role="heading" variant="section" flex={1}>
          {t('sermons.points')}
        </Text>
        <SuggestButton outline={outline} onAccept={accept} />
      </XStack>
      <PointList
        points={outline.points}
        onChange={(points) => change({ points })}
        onRemove={removePoint}
      />
      <OutlineMenu
        id={id}
        outline={outline}
        passage={passage}
        open={menuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </Screen>
  );
}

/** A `fresh` outline is stored from its first letter on, so that an untouched one leaves nothing. */
export function OutlineScreen() {
  const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
  const account = useAccount();
  const stored = useRecord(outlines, id);
  const ready = useSyncReady();
  return stored || (fresh && account && ready) ? (
    <OutlineEditor id={id} stored={stored} />
  ) : (
    <MissingOutline />
  );
}
