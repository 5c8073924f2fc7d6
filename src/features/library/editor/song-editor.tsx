import {
  chartOfDraft,
  DRAFT_FORMATS,
  songCountOf,
  withDetails,
  withFormat,
  withText,
} from '@salterio/core/library/song-draft';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useIsWide } from '@/hooks/use-is-wide';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

import { ChartInput } from './chart-input';
import { DetailsBar } from './details-bar';
import { Preview } from './preview';
import type { Editing } from './source';
import { useEditing } from './use-editing';

const TWO_PANES_WIDTH = 1200;

export function SongEditor({ opened, slot }: { opened: Editing; slot: string | null }) {
  const { t } = useTranslation();
  const { editing, restored, problem, busy, save, change, startOver } = useEditing(opened, slot);
  const { draft, target, churchId } = editing;
  const wide = useIsWide();
  const keyboardOpen = useKeyboardOpen();
  const bottomSpace = useBottomSpace();
  const [previewing, setPreviewing] = useState(true);
  const [typing, setTyping] = useState(false);
  const [caretShare, setCaretShare] = useState(0);
  const chart = chartOfDraft(draft);
  const previewed = useDeferredValue(chart);
  const imported = target.kind === 'imported';
  const setText = (text: string) => change({ draft: withText(draft, text) });

  const { reading } = draft;
  const unreadable =
    !reading.ok && reading.cause !== 'empty' && t(`chart.refusal.${reading.cause}`);
  const fault =
    unreadable || (problem && problem !== 'untitled' && t(`library.problems.${problem}`));

  return (
    <Screen
      title={t(`library.editor.titles.${target.kind}`)}
      scroll={false}
      maxWidth={TWO_PANES_WIDTH}
      actions={
        <Button label={t(imported ? 'common.done' : 'common.save')} busy={busy} onPress={save} />
      }>
      {restored && (
        <Notice
          icon="time"
          text={t('library.editor.restored')}
          action={{ label: t('library.editor.discard'), onPress: startOver }}
        />
      )}
      {/* The keyboard takes half of a phone, and the chart needs the rest. */}
      {!(typing && keyboardOpen) && (
        <DetailsBar
          chart={chart}
          untitled={problem === 'untitled'}
          onChange={(details) => change({ draft: withDetails(draft, details) })}
          sharing={imported ? undefined : { churchId, onChange: (id) => change({ churchId: id }) }}
        />
      )}
      <XStack alignItems="center" gap={6}>
        <View flex={1}>
          <Segments
            label={t('library.editor.format')}
            options={DRAFT_FORMATS.map((value) => ({
              value,
              label: t(`library.editor.formats.${value}`),
            }))}
            value={draft.format}
            onChange={(format) => change({ draft: withFormat(draft, format) })}
          />
        </View>
        <IconButton
          kind={previewing ? 'soft' : 'card'}
          size={44}
          icon={previewing ? 'eye' : 'eye-off-outline'}
          label={t(previewing ? 'library.editor.hidePreview' : 'library.editor.showPreview')}
          onPress={() => setPreviewing(!previewing)}
        />
      </XStack>
      {fault ? <Notice tone="danger" icon="alert-circle" text={fault} /> : null}
      {target.kind === 'new' && songCountOf(draft) > 1 && (
        <Notice text={t('library.editor.several', { count: songCountOf(draft) })} />
      )}
      <View
        flex={1}
        minHeight={0}
        flexDirection={wide ? 'row' : 'column'}
        gap={8}
        paddingBottom={keyboardOpen ? 8 : bottomSpace}>
        <ChartInput
          text={draft.text}
          format={draft.format}
          onChange={setText}
          onFocusChange={setTyping}
          onCaretMove={setCaretShare}
        />
        {previewing && (
          <Preview
            chart={previewed}
            scrolledShare={caretShare}
            onPaste={draft.text === '' ? setText : undefined}
          />
        )}
      </View>
    </Screen>
  );
}
