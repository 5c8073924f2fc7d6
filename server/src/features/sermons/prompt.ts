import { type Language, userText } from '@salterio/core/contracts/common';
import {
  MAX_DRAFT_POINT_LENGTH,
  MAX_DRAFT_POINTS,
  MAX_OUTLINE_TITLE_LENGTH,
} from '@salterio/core/rules/sermons';
import { z } from 'zod';

export type DraftRequest = {
  language: Language;
  /** The preacher's own title, or "". */
  title: string;
  reference: string;
  verses: { reference: string; text: string }[];
};

export const modelDraftSchema = z.object({
  title: userText(MAX_OUTLINE_TITLE_LENGTH).trim().min(1),
  points: z
    .array(
      z.object({
        text: userText(MAX_DRAFT_POINT_LENGTH).trim().min(1),
        references: z.array(z.string()).default([]),
      }),
    )
    .min(1)
    .max(MAX_DRAFT_POINTS),
});
export type ModelDraft = z.infer<typeof modelDraftSchema>;

const LANGUAGE_NAMES = { es: 'Spanish', pt: 'Brazilian Portuguese' };

/** The instructions, and apart from them the passage and the preacher's title as data. */
export function promptFor({ language, ...material }: DraftRequest) {
  const instructions = [
    'You help a Christian preacher outline a sermon.',
    'The next message is JSON with a Bible passage and perhaps a working title.',
    `Write in ${LANGUAGE_NAMES[language]}, and keep to what the passage says.`,
    'Give a short title, an introduction, three main points and an application.',
    'Each is one point of one or two sentences, with the references that it rests on.',
    'Answer only with JSON: {"title": "…", "points": [{"text": "…", "references": ["…"]}]}',
  ];
  return [
    { role: 'system' as const, content: instructions.join('\n') },
    { role: 'user' as const, content: JSON.stringify(material) },
  ];
}
