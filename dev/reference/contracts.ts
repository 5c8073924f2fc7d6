import type { Endpoint } from '@salterio/core/contracts/endpoint';
import type { ClientEvent, ServerEvent } from '@salterio/core/contracts/socket';
import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

type SyncedRecord = { name: string; schema: z.ZodType };
type Contract = Endpoint | ClientEvent | ServerEvent | SyncedRecord;

const FOLDER = new URL('../../core/src/contracts/', import.meta.url);

function contractsIn(value: unknown): Contract[] {
  if (typeof value !== 'object' || !value || value instanceof z.ZodType) return [];
  if ('summary' in value || 'schema' in value) return [value as Contract];
  return Object.values(value).flatMap(contractsIn);
}

/** Every call, event, synced record and exported schema of core, by topic. */
export async function loadContracts() {
  const load = async (file: string) => {
    const exported: Record<string, unknown> = await import(fileURLToPath(new URL(file, FOLDER)));
    const contracts = [...new Set(contractsIn(exported))];
    return {
      topic: file.replace('.ts', ''),
      calls: contracts.filter((contract) => 'path' in contract),
      events: contracts.filter((contract) => 'payload' in contract),
      records: contracts.filter((contract) => 'schema' in contract),
      schemas: Object.entries(exported).filter(
        (entry): entry is [string, z.ZodType] => entry[1] instanceof z.ZodType,
      ),
    };
  };
  return Promise.all((await readdir(FOLDER)).sort().map(load));
}

export const jsonSchemaOf = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' });
