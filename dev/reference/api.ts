import type { z } from 'zod';

import { jsonSchemaOf, loadContracts } from './contracts';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const INTRODUCTION = `# API reference

Generated from the schemas in \`core/src/contracts\`, which also hold each field's bounds. \`npm run docs\` writes it again.

Bodies are JSON. A call needs \`Authorization: Bearer <token>\` unless it is marked public. A refusal has a 4xx or 5xx status and the body \`{ code, message }\`; a 429 also has \`Retry-After\`. A list's \`next\` is the \`cursor\` of its following page.

Socket.IO runs over WebSocket only, with the token in the handshake's \`auth\`. The server acknowledges an event with \`{ ok: true, reply }\` or \`{ ok: false, status, code, message }\`.

Synced records travel through \`/sync\`; see [sync.md](sync.md).`;

/** A schema as a TypeScript type, with the names in `known` standing for their objects. */
function typeOf(node: unknown, known: Map<string, string>): string {
  const { type, format, items, properties, required, ...schema } = node as JsonSchema;
  const inner = (part: unknown) => {
    const text = typeOf(part, known);
    return known.get(text) ?? text;
  };
  const values = 'const' in schema ? [schema.const] : schema.enum;
  const choices = schema.anyOf ?? schema.oneOf;
  if (values) return values.map((value) => JSON.stringify(value)).join(' | ');
  if (choices) return choices.map(inner).join(' | ');
  if (schema.prefixItems) return `[${schema.prefixItems.map(inner).join(', ')}]`;
  if (items) return `(${inner(items)})[]`;
  if (properties) {
    const fields = Object.entries(properties).map(
      ([name, part]) => `'${name}'${required?.includes(name) ? '' : '?'}: ${inner(part)}`,
    );
    return `{ ${fields.join('; ')} }`;
  }
  if (type === 'object') return `Record<string, ${inner(schema.additionalProperties)}>`;
  return format?.replace('-', '') ?? [type ?? 'unknown'].flat().join(' | ');
}

/** The Markdown of docs/api.md, before formatting. */
export async function apiReference(): Promise<string> {
  const topics = await loadContracts();
  const known = new Map<string, string>();
  const objects = topics
    .flatMap(({ schemas }) => schemas)
    .map(([name, schema]) => ({ name, json: jsonSchemaOf(schema, 'output') }))
    .filter(({ json }) => json.properties)
    // A part is named before any whole that holds it.
    .sort((a, b) => JSON.stringify(a.json).length - JSON.stringify(b.json).length);
  for (const { name, json } of objects) {
    const text = typeOf(json, known);
    if (!known.has(text))
      known.set(text, name[0].toUpperCase() + name.slice(1).replace(/Schema$/, ''));
  }

  const code = (lines: string[]) => ['```ts', ...lines, '```'].join('\n');
  function entry(title: string, notes: unknown[], parts: Record<string, z.ZodType | undefined>) {
    const types = Object.entries(parts).flatMap(([name, schema]) => {
      if (!schema) return [];
      const text = typeOf(jsonSchemaOf(schema, name === 'Answer' ? 'output' : 'input'), known);
      return `type ${name} = ${known.get(text) ?? text}`;
    });
    return `### ${title}\n\n${notes.filter(Boolean).join('. ')}.\n\n${code(types)}`;
  }
  const ACCESS = { public: 'Public', moderator: 'Moderators only' };

  const sections = topics.flatMap(({ topic, calls, events, records }) => {
    const entries = [
      ...calls.map(({ method, path, summary, access, query, body, response }) =>
        entry(`\`${method} ${path}\``, [summary, access && ACCESS[access]], {
          Query: query,
          Body: body,
          Answer: response,
        }),
      ),
      ...events.map((event) =>
        'reply' in event
          ? entry(
              `\`${event.name}\`, to the server`,
              [event.summary, event.access && ACCESS.public],
              { Payload: event.payload, Answer: event.reply },
            )
          : entry(`\`${event.name}\`, from the server`, [event.summary], {
              Payload: event.payload,
            }),
      ),
      ...records.map(({ name, schema }) =>
        entry(`\`${name}\``, ['A synced record'], { Payload: schema }),
      ),
    ];
    return entries.length > 0 ? [`## ${topic}`, ...entries] : [];
  });
  const types = [...known].map(([text, name]) => `type ${name} = ${text}`).sort();
  return [INTRODUCTION, ...sections, '## Shared types', code(types)].join('\n\n');
}
