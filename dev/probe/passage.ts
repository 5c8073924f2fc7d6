import { osisOf } from '@salterio/core/bible/passage';
import { loadReferenceReader } from '@salterio/core/bible/references';
import { languageSchema } from '@salterio/core/contracts/common';

import type { Probe } from './lines';

export const probe: Probe = async function* ([first, ...texts]) {
  const language = languageSchema.safeParse(first).data;
  if (!language) {
    console.error('Usage: npm run -s probe -- passage es|pt TEXT…');
    process.exit(2);
  }
  const reader = await loadReferenceReader();
  for (const text of texts) {
    const reading = reader.read(text, language);
    yield { text, osis: reading.kind === 'passage' ? osisOf(reading.ranges) : '' };
  }
};
