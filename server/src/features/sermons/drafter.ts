import { DRAFT_TIMEOUT_MS } from '@salterio/core/rules/sermons';
import OpenAI from 'openai';
import { z } from 'zod';

import { type DraftRequest, type ModelDraft, modelDraftSchema, promptFor } from './prompt';
import type { Config } from '../../config';
import { Refusal } from '../../refusal';

export type OutlineDrafter = {
  /** A stand-in says so, and the app labels its drafts. */
  sample: boolean;
  draft: (request: DraftRequest) => Promise<ModelDraft>;
};

type ModelSettings = Pick<Config, 'OUTLINE_MODEL_URL' | 'OUTLINE_MODEL' | 'OUTLINE_MODEL_KEY'>;

const MAX_REPLY_TOKENS = 2000;

export const malformedDraft = () =>
  new Refusal(502, 'model-malformed', "The model's reply is not an outline");

function draftIn(completion: OpenAI.ChatCompletion): ModelDraft {
  // Small models think aloud first, or fence their JSON.
  const reply = (completion.choices[0].message.content ?? '').replace(/^[^]*<\/think>/, '');
  const json = reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1);
  return modelDraftSchema.parse(JSON.parse(json));
}

function refusalFor(error: unknown, timedOut: boolean): Refusal {
  if (timedOut) return new Refusal(504, 'model-slow', 'The model took too long');
  if (!(error instanceof OpenAI.APIError)) return malformedDraft();
  return new Refusal(502, 'model-unreachable', 'The model does not answer');
}

/** Asks the model at the operator's OpenAI-compatible address. Without one, nobody is called. */
export function createOutlineDrafter(
  { OUTLINE_MODEL_URL, OUTLINE_MODEL = 'default', OUTLINE_MODEL_KEY = 'none' }: ModelSettings,
  timeoutMs = DRAFT_TIMEOUT_MS,
): OutlineDrafter {
  return {
    sample: false,
    async draft(request) {
      // Given no address, the client would call its maker's service.
      if (!OUTLINE_MODEL_URL) throw new Refusal(503, 'model-missing', 'No model is set up');
      const client = new OpenAI({
        baseURL: OUTLINE_MODEL_URL,
        apiKey: OUTLINE_MODEL_KEY,
        organization: null,
        project: null,
        maxRetries: 0,
      });
      // The client's own timeout stops counting once the headers arrive.
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const completion = await client.chat.completions.create(
          {
            model: OUTLINE_MODEL,
            messages: promptFor(request),
            max_tokens: MAX_REPLY_TOKENS,
            response_format: {
              type: 'json_schema',
              json_schema: { name: 'outline', schema: z.toJSONSchema(modelDraftSchema) },
            },
          },
          { signal },
        );
        return draftIn(completion);
      } catch (cause) {
        throw Object.assign(refusalFor(cause, signal.aborted), { cause });
      }
    },
  };
}
