import type { FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Refusal } from '../../refusal';

/** Room for the form's boundaries and headers around the file. */
const FORM_OVERHEAD_BYTES = 16_384;

const malformed = () => new Refusal(400, 'invalid', 'Send one file in a multipart form');

/** Streams the one file of a multipart request into `folder`. Its name and type are ignored. */
export async function receiveFile(
  request: FastifyRequest,
  folder: string,
  { maxBytes, tooLargeCode }: { maxBytes: number; tooLargeCode: string },
): Promise<{ path: string; bytes: number }> {
  const tooLarge = () => new Refusal(413, tooLargeCode, `A file may have ${maxBytes} bytes`);
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge();

  const part = await request
    .file({ limits: { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024 } })
    .catch(() => undefined);
  if (!part) throw malformed();

  const path = join(folder, 'upload');
  const disk = createWriteStream(path);
  await pipeline(part.file, disk).catch((error: NodeJS.ErrnoException) => {
    // A full disk is our fault, and a form that breaks off is the sender's.
    throw error.syscall === 'open' || error.syscall === 'write' ? error : malformed();
  });
  if (part.file.truncated) throw tooLarge();
  return { path, bytes: disk.bytesWritten };
}
