export const repeated =
  (piece: string, before = '', after = '') =>
  (bytes: number) =>
    before +
    piece.repeat((bytes - before.length - after.length) / Buffer.byteLength(piece)) +
    after;

/** Files of a given size that each lean on one step of the chart readers. */
export const BULKY_CHARTS = {
  'chords over lyrics': repeated(
    'Coro:\nG        D/F#\nLuz de la mañana\nEm       C\nllegas a mí\n\n',
  ),
  ChordPro: repeated('{sov}\n[G]Luz de la ma[D/F#]ñana\n{eov}\n'),
  'recalled choruses': repeated('{chorus}\n', `{soc}\n${'[G]luz\n'.repeat(200)}{eoc}\n`),
  'one long line': repeated('[G]luz '),
  'open brackets': repeated('[('),
  spaces: repeated(' ', 'a', 'b'),
  'spaces in a directive': repeated(' ', '{meta', '!}'),
  'empty lines': repeated('\n', 'G D\n', 'luz'),
  'doubtful chords': repeated('La\nMi sol\n'),
  'lines of signs': repeated(`${'(G-'.repeat(79)}\n${'*_ '.repeat(79)}\nE|${'-1'.repeat(110)}z\n`),
  'wide lines': repeated(`Tono${' '.repeat(230)}!\n`),
  'short paragraphs': repeated('luz\n\n', '', 'Intro: G D'),
  comments: repeated('{c: suave}\n\n', 'Coro:\n', '[G]luz'),
  credits: repeated('Autor: Ana\n{tag: paz}\n'),
  tablature: repeated('e|--3--2--|\n\n', '[Solo]\n'),
  'OpenSong stanzas': repeated(
    '.G  D\n1luz\n2paz\n3sol\n',
    '<song><lyrics>[V]\n',
    '</lyrics></song>',
  ),
  'OpenSong long line': repeated('G ', '<song><lyrics>.', '\n luz</lyrics></song>'),
  OpenLyrics: repeated(
    '<chord name="G"/>luz [<br/>',
    '<song><lyrics><verse><lines>',
    '</lines></verse></lyrics></song>',
  ),
};
