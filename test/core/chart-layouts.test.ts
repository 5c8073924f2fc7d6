import { parseChordPro } from '@salterio/core/chart/read-text';
import { writeChordPro } from '@salterio/core/chart/write-chordpro';
import { writeChartText, writeEditableText } from '@salterio/core/chart/write-text';
import { describe, expect, test } from 'vitest';

import { read, summary } from './chart-support';

// All words and names here are invented.
const SUNG = 'G          D\nLuz de la mañana\nEm        C    G\nllegas a mi puerta';
const SUNG_CHORDS = 'G D Em C G';
const SUNG_LYRICS = ['Luz de la mañana', 'llegas a mi puerta'];
const INTACT = { chords: SUNG_CHORDS, lyrics: SUNG_LYRICS };

/** Besides being read right, every layout must come back the same from each writer. */
function check(text: string, expected: object) {
  const chart = read(text);
  const { title, artist, key, capo, chords, sung } = summary(chart);
  expect(summary(chart)).toMatchObject(expected);
  expect(writeChordPro(parseChordPro(writeChordPro(chart)))).toBe(writeChordPro(chart));
  for (const written of [writeChartText(chart, { capo }), writeEditableText(chart)]) {
    expect(summary(read(written)), written).toMatchObject({
      title,
      artist,
      key,
      capo,
      chords,
      sung,
    });
  }
}

describe('headings', () => {
  test.each([
    'Luz del alba\nAna Robledal\n',
    'Luz del alba\n\nAna Robledal\n',
    'Luz del alba\nAna Robledal',
    'Luz del alba - Ana Robledal\n',
    'Ana Robledal – Luz del alba\n',
    'Luz del alba (Ana Robledal)\n',
    '"Luz del alba"\n(Ana Robledal)\n',
    '      Luz del alba\n      ============\n      Ana Robledal\n',
    '# Luz del alba\n## Ana Robledal\n',
    '🎵 *Luz del alba* 🎵\n🎤 _Ana Robledal_\n',
    '[12/03/24, 10:15:02] Pedro: *Luz del alba*\nAna Robledal\n',
    'Título: Luz del alba\nAutor: Ana Robledal\n',
    '*Canción:* Luz del alba\n*Artista:* Ana Robledal\n',
    'Música: Luz del alba\nCantor: Ana Robledal\n',
    'Intérprete: Ana Robledal\nTema: Luz del alba\nÁlbum: Caminos\n',
    'Luz del alba\npor Ana Robledal\n',
    'Luz del alba\nLetra y música: Ana Robledal\n',
    'Cifra Club\nLuz del alba\nAna Robledal\nCifra: Principal (violão e guitarra)\nFavoritar Cifra\n',
    'Luz del alba - Ana Robledal - Cifra Club\nhttps://cifras.example/ana/luz\n',
    '#------PLEASE NOTE------#\n# For private study only #\n\nLuz del alba\nAna Robledal\n',
    '=====\n| ARTISTA: Ana Robledal |\n| CANCION: Luz del alba |\n| AUTOR: Otro Nombre |\n| TRANS: pepe |\n=====\n',
    '{t:Luz del alba}\n{st:Ana Robledal}\n',
    'Luz del alba\nAna Robledal\nRitmo: balada\nAfinação: E A D G B E\n',
  ])('%j', (heading) => {
    check(`${heading}\n${SUNG}`, { title: 'Luz del alba', artist: 'Ana Robledal', ...INTACT });
  });

  test.each([
    'Salmo 23: Mi pastor',
    'Solo en ti',
    'Coro de ángeles',
    'A ti',
    'Tempo de cantar',
    '125 - Luz',
    'Mi sol',
    'Puente de gracia',
    'Em mim',
  ])('the title %j stays whole', (title) =>
    check(`${title}\n\n${SUNG}`, { title, artist: '', ...INTACT }),
  );

  test('an artist may be called like a section or a field', () => {
    check(`Luz\nTom Valdeiro\n\n${SUNG}`, { artist: 'Tom Valdeiro' });
    check(`Luz\nCoro Emanuel\n\n${SUNG}`, { artist: 'Coro Emanuel' });
  });

  test('stanzas without chords are no heading', () => {
    check('uno que canta\ndos que oyen\n\ntres que vienen\ncuatro que van', {
      title: '',
      kinds: 'verse verse',
    });
    check('Luz\n\nuno que canta\ndos que oyen', { title: 'Luz', kinds: 'verse' });
  });
});

describe('key and capo', () => {
  test.each([
    'Capo 2',
    'Capo: 2',
    'CAPO II',
    '(Capo 2)',
    '[Capo 2]',
    'Capo en el 2do traste',
    'Con capo en 2',
    'Capo traste 2',
    'Cejilla: 2º traste',
    'Cejilla en el segundo traste',
    'Capotraste na 2ª casa',
    'Capotraste: 2ª casa',
    'Tono: A\nCapo: 2',
    'Tono: G\nCapo: 2',
    'Tono: La (capo 2)',
    'Tono: A | Capo: 2 | 72 bpm',
    'Tom: A Capo: 2',
    'Tom: A (com forma de G)\nCapotraste: 2ª casa',
    'Tom:\nA (forma dos acordes no tom de G)\nCapotraste na 2ª casa',
    '{key: G}\n{capo: 2}',
    '{key: A}\n{c: Capo 2}',
  ])('%j sounds in A with G shapes', (line) => {
    check(`Luz\nAna\n\n${line}\n\n${SUNG}`, {
      title: 'Luz',
      artist: 'Ana',
      key: 'A',
      capo: 2,
      ...INTACT,
    });
  });

  test.each([
    'Tono: Mi menor',
    'Tonalidad: MIm',
    'TONO: MI-',
    'Tom Em',
    'tom:\nEm',
    'Tono de Mim',
    'Key: [Em]',
    '*Tono:* Em',
    'Nota: Em',
    'Tono original: Em\nSin capo',
  ])('%j states E minor', (line) =>
    check(`Luz\n${line}\n\n${SUNG}`, { title: 'Luz', artist: '', key: 'Em', capo: 0, ...INTACT }),
  );

  test.each(['Luz (Em)', 'Luz - Em', 'Luz (Tono: Em)', 'Luz     Tom: Em'])(
    '%j has its key in the title',
    (line) => {
      check(`${line}\n\n${SUNG}`, { title: 'Luz', key: 'Em', ...INTACT });
    },
  );

  test('tempo and time', () => {
    check(`Luz\nTono: G - 72 BPM - 6/8\n\n${SUNG}`, { tempo: 72, time: '6/8', ...INTACT });
    check(`Luz\nCompasso: 3/4   Andamento: 90\n\n${SUNG}`, { tempo: 90, time: '3/4', ...INTACT });
  });

  test.each([
    ['C G Am F C', 'C'],
    ['F G C Am F G C', 'C'],
    ['Am F C G Am', 'Am'],
    ['Am Dm G C F E7', 'Am'],
    ['G D Em C', 'G'],
    ['D C G D', 'D'],
    ['A B E C#m A B', 'E'],
    ['Gb Cb Db7 Gb', 'Gb'],
    ['A# D# F7 A#', 'Bb'],
    ['Em Am B7 Em Am B7 E', 'Em'],
  ])('%s is in %s', (chords, key) => expect(summary(read(chords)).key).toBe(key));
});

describe('section labels', () => {
  test.each([
    ...[
      'Coro',
      'Coro:',
      '[Coro]',
      '(Coro)',
      '*Coro*',
      '**Coro:**',
      '-- Coro --',
      '== Coro ==',
      '<Coro>',
      '## Coro',
      'Coro.',
      '//Coro//',
      '{Coro}',
      '{c: Coro}',
      '{comment: Coro:}',
      'Coro (x2)',
      'Coro x2:',
      'Coro: (2 veces)',
      '[Coro] 2x',
      '(Coro x2)',
      'Coro (todos):',
      '[Coro] (suave)',
      '🎶 Coro',
    ].map((line) => [line, 'Coro', 'chorus']),
    ['REFRÃO:', 'REFRÃO', 'chorus'],
    ['Estribilho', 'Estribilho', 'chorus'],
    ['Coro final', 'Coro final', 'chorus'],
    ['Pre-Coro 2', 'Pre-Coro 2', 'prechorus'],
    ['PRECORO', 'PRECORO', 'prechorus'],
    ['1ª Parte:', '1ª Parte', 'verse'],
    ['2da Estrofa', '2da Estrofa', 'verse'],
    ['Parte A', 'Parte A', 'verse'],
    ['ESTROFA II', 'ESTROFA II', 'verse'],
    ['Verso1', 'Verso1', 'verse'],
    ['V2:', 'V2', 'verse'],
    ['II', 'II', 'verse'],
    ['2.', '2', 'verse'],
    ['Ponte', 'Ponte', 'bridge'],
    ['[Voces solas]', 'Voces solas', 'part'],
    ['Mujeres:', 'Mujeres', 'part'],
  ])('%j', (line, label, kind) => {
    check(`Luz\n\n${line}\n${SUNG}`, { title: 'Luz', labels: [label], kinds: kind, ...INTACT });
  });

  test('a bare label calls the chorus again and does not swallow the next stanza', () => {
    check(`${SUNG}\n\nCORO\n${SUNG}\n\n${SUNG}\n\n(CORO)\n\n${SUNG}`, {
      kinds: 'verse chorus verse chorus verse',
    });
  });

  test('where every section is labelled, a second stanza stays in its section', () => {
    check(`[Primeira Parte]\n\n${SUNG}\n\n${SUNG}\n\n[Refrão]\n\n${SUNG}\n\n${SUNG}`, {
      kinds: 'verse chorus',
    });
  });

  test('a label before words keeps the chords above them in place', () => {
    check('      G      D7\nCoro: Santo, santo', {
      labels: ['Coro'],
      sung: ['[G]Santo, [D7]santo'],
    });
  });
});

describe('lines of chords', () => {
  test.each([
    'Intro: G D Em C',
    'Intro G D Em C',
    'Intro.: G, D, Em, C.',
    'Intro - G - D - Em - C',
    'Intro: G-D-Em-C (x2)',
    'Intro: G- D- Em- C',
    'Intro: G – D – Em – C x 2',
    'Intro (2x): G D Em C',
    'Intro 2x: G D Em C',
    'Intro x2 G D Em C',
    'Intro: //G D Em C//',
    'Intro: G / D / Em / C',
    'Intro: G/D/Em/C',
    'Intro: ||: G . . . | D . . . | Em / C / :||',
    'Intro: |G|D|Em|C|',
    'Intro: (G D Em C) 2 veces',
    'Intro: G D (Em) C... bis',
    'Intro: G D Em C (solo piano)',
    'Intro: G → D → Em → C',
    'Intro: [G] [D] [Em] [C]',
    'Intro: [G D Em C]',
    'Intro: | [G] | [D] | [Em] [C] | x2',
    '(Intro: G D Em C)',
    '(Intro) G D Em C',
    '[Intro: G D Em C]',
    '[Intro]: G D\n         Em C',
    '*Intro:* *G* *D* *Em* *C*',
    'Intro:\nG  D  N.C.  Em  C',
    'Intro:\nG   D   H7   Em   C   pausa',
    '{c: Intro: G D Em C}',
  ])('%j', (line) => {
    check(`Luz\n\n${line}\n\n${SUNG}`, {
      labels: ['Intro'],
      chords: `G D Em C ${SUNG_CHORDS}`,
      lyrics: SUNG_LYRICS,
    });
  });

  test('an unreadable chord stays visible', () => {
    check('G    Hm7\nLuz del día', { sung: ['[G]Luz d[*Hm7]el día'] });
    check('[G]Luz [Xyz]del día', { sung: ['[G]Luz [*Xyz]del día'] });
  });

  test.each([
    ['G       D/F#   Em  C\nLuz del día', '[G]Luz del [D/F#]día [Em] [C]'],
    ['G           D7\n    Luz del día', '[G] Luz del [D7]día'],
    ['    G       D7\n    Luz del día', '[G]Luz del [D7]día'],
    ['[G]     [D7]\nLuz del día', '[G]Luz del [D7]día'],
    ['(G)     (D7)\nLuz del día', '[G]Luz del [D7]día'],
    ['*G       D7*\n_Luz del día_', '[G]Luz del [D7]día'],
    ['<b>G</b>       <b>D7</b>\nLuz del día', '[G]Luz del [D7]día'],
    ['```\nG       D7\nLuz del día\n```', '[G]Luz del [D7]día'],
    ['> G       D7\n> Luz del día', '[G]Luz del [D7]día'],
    ['G.......D7\nLuz del día', '[G]Luz del [D7]día'],
    ['(G)Luz del (D7)día (bis)', '[G]Luz del [D7]día (bis)'],
    ['[Sol]Luz del [re7]día', '[Sol]Luz del [re7]día'],
    ['B♭      F♯m\nLuz del día', '[B♭]Luz del [F♯m]día'],
    ['G     D7\nSen\u0303or mi\u0301o', '[G]Señor [D7]mío'],
    ['   G       D7\n1. Luz del día', '1. [G]Luz del [D7]día'],
    ['Em7 D/F# G\nA___le___luya', '[Em7]A[D/F#]le[G]luya'],
  ])('%j is %j', (text, line) => check(text, { sung: [line] }));

  test('a double-spaced paste', () => {
    check(SUNG.replaceAll('\n', '\n\n'), { sung: summary(read(SUNG)).sung, kinds: 'verse' });
  });

  test.each([
    ['DO    la\nLuz del día\nre     SOL7\nllegas a mí', 'C Am Dm G7'],
    ['DO    LAM\nLUZ DEL DÍA\nREM7   SOL7\nLLEGAS A MÍ', 'C Am Dm7 G7'],
    ['c     am\nluz del día\ndm     g7\nllegas a mí', 'C Am Dm G7'],
    ['Do    Am\nLuz del día\nRem    G7\nllegas a mí', 'C Am Dm G7'],
    ['Dó    Lám\nLuz do dia\nRém    Sol7\nchegas a mim', 'C Am Dm G7'],
  ])('%j means %s', (text, letters) => {
    check(text, { key: 'C' });
    expect(
      writeChordPro(read(text), { notation: 'letters' })
        .match(/(?<=\[).*?(?=\])/g)
        ?.join(' '),
    ).toBe(letters);
  });
});

describe('words that look like something else', () => {
  test.each([
    'Mi dulce Rey',
    'Em cada passo',
    'A ti',
    'A Ti',
    'E a',
    'Em mim',
    'Sim',
    'La la la',
    'la, la, la',
    'Mi sol',
    'A mi',
    'do sol',
    'Dom',
    'Amén',
    'A - mém',
    'Fe',
    'solo',
    'Solo a ti',
    'Solo tú',
    'Parte de mí',
    'Final feliz',
    'Y dijo: ven',
    'Tempo de paz',
    'Nombre sin igual: Jesús',
    'Por ti: todo',
    'Canto: aleluya',
    'E Ele é',
    'Oh, oh, oh',
    '(a ti)',
    'Da-me a fé',
    '10.000 soles',
  ])('%j is sung', (words) => {
    check(`${SUNG}\nD7\n${words}\n${SUNG}`, {
      chords: `${SUNG_CHORDS} D7 ${SUNG_CHORDS}`,
      lyrics: [...SUNG_LYRICS, words, ...SUNG_LYRICS],
    });
  });

  test.each(['A', 'E', 'Em', 'E A', '   A'])('%j over words is played', (line) => {
    check(`${SUNG}\n${line}\nuna frase más`, { chords: `${SUNG_CHORDS} ${line.trim()}` });
  });

  test('a chart whose every chord is also a word', () => {
    check('LA\nLuz del día\nMI\nllegas a mí\nRE   MI\nsi la noche\nLA\nse va', {
      chords: 'LA MI RE MI LA',
      key: 'A',
    });
  });
});

describe('what surrounds a song', () => {
  test.each([
    'Acordes:\nG = 3 2 0 0 0 3\nD/F# = 2 X 0 2 3 2',
    'G: 320003   C: x32010',
    'SOL 3-2-0-0-0-3',
    'Acordes usados: G D Em C',
    '[Acordes]\nG  D  Em  C',
    'e|--3--2--|\nB|--0h1-3-|\nG|--0--2/4|',
    'E-----3----\nB---0---0--',
    '1ª|--3--2--|\n2ª|--0--3--|',
    'Rasgueo: D D U U D U\n↓ ↓ ↑ ↑ ↓ ↑',
    'Composição de Ana Robledal',
    '© 2020 Ana Robledal',
    'Repetir coro',
    '(Se repite todo)',
    'Transcrito por: pepe@correo.example',
    '-----------------\nwww.acordes.example',
  ])('%j adds no chords and no words', (extra) => {
    check(`Luz\nAna\n\n${SUNG}\n\n${extra}`, { labels: [], ...INTACT });
    check(`Luz\nAna\n\n${extra}\n\n${SUNG}`, { title: 'Luz', artist: 'Ana', ...INTACT });
  });
});

describe('formats', () => {
  test('ChordPro 6 labels, tabs, grids and comments', () => {
    check(
      '{title: Luz}\n# a remark\n{define: G base-fret 1 frets 3 2 0 0 0 3}\n{start_of_grid: Intro}\n| G . | D . |\n{end_of_grid}\n{start_of_verse label="Verso 1"}\n{ci: suave}\n[G]Luz\n{sot}\ne|--[3]--|\n{eot}\nCoro\n{end_of_verse}',
      { labels: ['Intro', 'Verso 1'], chords: 'G D G', lyrics: ['Luz', 'Coro'] },
    );
  });

  test('unknown directives stay where they were through a transposition', () => {
    const chart = read('{x_origin: a}\n{sov}\n{x_melody: *1 3 | 5:2}\n[G]Luz\n{eov}');
    expect(parseChordPro(writeChordPro(chart, { capo: 4 }))).toMatchObject({
      directives: [{ name: 'x_origin', value: 'a' }],
      sections: [{ directives: [{ name: 'x_melody', value: '*1 3 | 5:2' }] }],
    });
    expect(read(writeEditableText(chart)).sections[0].directives).toEqual(
      chart.sections[0].directives,
    );
  });

  test('OnSong with a capo, a flow and chords over lyrics', () => {
    check(`Luz\nArtist: Ana\nKey: G\nCapo: 3\nFlow: V1 C\n\nVerse 1:\n${SUNG}`, {
      title: 'Luz',
      artist: 'Ana',
      key: 'Bb',
      labels: ['Verse 1'],
      ...INTACT,
    });
  });

  test('OpenSong stanzas that share their chords', () => {
    check(
      '<song><title>Luz</title><capo print="true">2</capo><lyrics>[V]\n.G       D7\n1Luz del día\n2Sol del cielo|\n[B]\n.Em | C\n</lyrics></song>',
      {
        key: 'A',
        labels: ['V1', 'V2', 'B'],
        sung: ['[G]Luz del [D7]día', '[G]Sol del [D7]cielo'],
      },
    );
  });

  test('OpenLyrics 0.9 chords and typed authors', () => {
    check(
      '<song version="0.9"><properties><titles><title>Canci&#243;n</title></titles><authors><author type="words">Ana</author><author type="music">Leo</author></authors></properties><lyrics><verse name="v1"><lines><comment>suave</comment><chord root="A" structure="min7">Luz</chord> del <chord root="E" structure="dom7" bass="G#"/>día</lines></verse></lyrics></song>',
      {
        title: 'Canción',
        artist: 'Ana',
        credits: { composer: 'Leo' },
        sung: ['[Am7]Luz del [E7/G#]día'],
      },
    );
  });
});

test.each(['Tres veces', 'Solo dos veces', 'Termina en mí', 'Gracias hermano'])(
  '"%s" is sung under a line of chords',
  (line) => {
    expect(summary(read(`G     D\nCanta el gallo\nC   G\n${line}`)).lyrics).toContain(line);
  },
);
