import { QUESTION_BANK } from '@salterio/server/features/games/content';

/** Which option is right, found in the bank as a player who knew it by heart would. */
export function rightChoice({ prompt, options }: { prompt: string; options: string[] }): number {
  const source = QUESTION_BANK.find((question) => question.prompt === prompt);
  if (!source) throw new Error(`No question reads "${prompt}"`);
  return options.indexOf(source.answer);
}
