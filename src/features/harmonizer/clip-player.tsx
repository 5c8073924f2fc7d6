import type { Arrangement } from '@salterio/core/contracts/harmonizer';
import type { PartNote } from '@salterio/core/harmonizer/harmonize';
import { spellInKey } from '@salterio/core/harmonizer/tonality';
import type { HarmonyPart } from '@salterio/core/harmonizer/voices';
import type { Key } from '@salterio/core/music/key';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { ErrorNotice } from '@/components/ui/states';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStayAwake } from '@/hooks/use-stay-awake';

import { usePartFiles } from './harmonizer-api';
import { NoteRoll } from './note-roll';
import { PartRow } from './part-row';
import { Transport } from './transport';
import { useNoteNames } from './use-note-names';
import { useTracks } from './use-tracks';

type Control = 'muted' | 'solo';

/** As on a mixer: while any part is solo, only those parts sound. */
function useMixer(parts: Arrangement['parts']) {
  const [controls, setControls] = useState<Partial<Record<HarmonyPart, Control>>>({});
  const anySolo = Object.values(controls).includes('solo');
  return {
    controls,
    audible: parts.map(({ part }) => (anySolo ? controls[part] === 'solo' : !controls[part])),
    toggle: (control: Control, part: HarmonyPart) =>
      setControls({ ...controls, [part]: controls[part] === control ? undefined : control }),
  };
}

type Props = { arrangement: Arrangement; musicalKey: Key };

export function ClipPlayer({ arrangement: { parts, seconds }, musicalKey }: Props) {
  const { t } = useTranslation();
  const names = useNoteNames();
  const wide = useIsWide();
  const [repeats, setRepeats] = useState(false);
  const { controls, audible, toggle } = useMixer(parts);
  const files = usePartFiles(parts.map(({ mediaId }) => mediaId));
  const player = useTracks(files.data, { audible, repeats });
  const { position } = player;
  useStayAwake(player.playing);

  function nameNow(notes: PartNote[]) {
    const note = notes.findLast(({ startSeconds }) => startSeconds < position);
    return note && names.ofNote(spellInKey(note.midi, musicalKey));
  }

  return (
    <>
      {files.error && <ErrorNotice error={files.error} onRetry={files.refetch} />}
      {player.unplayable && <Notice tone="danger" text={t('microphone.cannotPlay')} />}
      <Card padding={10}>
        <NoteRoll
          parts={parts}
          seconds={seconds}
          musicalKey={musicalKey}
          audible={audible}
          position={position}
          height={wide ? 280 : 230}
        />
        {!files.error && !player.unplayable && (
          <Transport player={player}>
            <IconButton
              role="checkbox"
              aria-checked={repeats}
              kind={repeats ? 'primary' : 'neutral'}
              size={34}
              icon="repeat"
              label={t('harmonizer.repeat')}
              onPress={() => setRepeats(!repeats)}
            />
          </Transport>
        )}
      </Card>
      <Group>
        {parts.map(({ part, notes }) => (
          <PartRow
            key={part}
            part={part}
            note={nameNow(notes)}
            muted={controls[part] === 'muted'}
            solo={controls[part] === 'solo'}
            onToggle={toggle}
          />
        ))}
      </Group>
    </>
  );
}
