import { fileNameOf } from '@salterio/core/library/file-name';

/** A name, with its extension, that every file system takes. */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  return fileNameOf(name.slice(0, dot)) + name.slice(dot);
}
