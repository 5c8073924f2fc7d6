import { es } from './es-dictionary';
import { pt } from './pt-dictionary';
import { ApiError } from '../api-error';
import { preferenceActions } from '../preferences';

type Topic = { errors?: Record<string, string> };

/** The message for a refusal's code, from the `errors` of whichever topic has it. */
export function codeText(code: string): string {
  const dictionary = { es, pt }[preferenceActions.language()];
  const topic = (Object.values(dictionary) as Topic[]).find(({ errors }) => errors?.[code]);
  return topic?.errors?.[code] ?? dictionary.common.errors.unknown;
}

export const errorText = (error: unknown) =>
  codeText(error instanceof ApiError ? error.code : 'unknown');
