import type { OutlineText } from '@salterio/core/contracts/sermons';
import { useState } from 'react';

import { outlines } from './store';

const BLANK: OutlineText = { title: '', passage: '', points: [] };

/** Saves every change. What is typed stays on screen until the device has stored it. */
export function useOutlineEditor(id: string, stored: OutlineText | undefined) {
  const [unsaved, setUnsaved] = useState<OutlineText | null>(null);
  const [failed, setFailed] = useState(false);
  const outline = unsaved ?? stored ?? BLANK;

  function change(changes: Partial<OutlineText>) {
    const { title, passage, points } = { ...outline, ...changes };
    const next = { title, passage, points };
    setUnsaved(next);
    outlines.save({ id, ...next }).then(
      () => {
        setFailed(false);
        setUnsaved((latest) => (latest === next ? null : latest));
      },
      () => setFailed(true),
    );
  }

  return { outline, change, failed };
}
