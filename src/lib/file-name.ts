const MAX_STEM_LENGTH = 80;

/** A name, with its extension, that every file system takes. */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  const stem = name.slice(0, dot).replace(/[^\p{L}\p{N}(),_-]+/gu, ' ');
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'Salterio') + name.slice(dot);
}
