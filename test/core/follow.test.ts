import { parseChordPro } from '@salterio/core/chart/read-text';
import { createFollower, type FollowMode } from '@salterio/core/follow/follower';
import { describe, expect, test } from 'vitest';

import { playedChords } from '../../dev/audio/played-chords';

const SONG = `{key: G}
{tempo: 120}
{start_of_verse}
[G]uno [Em]dos
[Am]tres [D]cuatro
{end_of_verse}
{start_of_chorus}
[C]cinco [G]seis
[Bm]siete [D]ocho
{end_of_chorus}
{start_of_verse}
[G]nueve [Em]diez
[Am]once [D]doce
{end_of_verse}
{start_of_bridge}
[F]trece [C]catorce [E]quince [Am]fin
{end_of_bridge}`;

const [VERSE, CHORUS, BRIDGE] = ['G Em Am D', 'C G Bm D', 'F C E Am'];

/** A follower, with each move as "section.chord". A chord or a dash lasts one bar, 2 s. */
function follow(text = SONG, { holdsInSilence = false, sampleRate = 22050, piece = 1024 } = {}) {
  const moves: string[] = [];
  const modes: FollowMode[] = [];
  const follower = createFollower(parseChordPro(text), {
    holdsInSilence,
    onMove: ({ sectionIndex, chordIndex }) => moves.push(`${sectionIndex}.${chordIndex}`),
    onMode: (mode) => modes.push(mode),
  })!;
  const stream = follower.listen(sampleRate);
  const newMoves = () => moves.splice(0).join(' ');
  return {
    follower,
    newMoves,
    mode: () => modes.at(-1) ?? 'waiting',
    play(chords: string, how: { seconds?: number; cents?: number } = {}) {
      const { samples } = playedChords(chords, { ...how, sampleRate });
      for (let i = 0; i < samples.length; i += piece) stream.push(samples.subarray(i, i + piece));
      return newMoves();
    },
  };
}

describe('it follows', () => {
  const VERSE_AND_CHORUS = '0.1 0.2 0.3 1.0 1.1 1.2 1.3';

  test.each([
    [8000, 7],
    [16000, 160],
    [44100, 100_000],
    [48000, 2400],
  ])('at %i samples a second, in pieces of %i', (sampleRate, piece) => {
    expect(follow(SONG, { sampleRate, piece }).play(`${VERSE} ${CHORUS}`)).toBe(VERSE_AND_CHORUS);
  });

  test.each([
    ['a flat instrument', { cents: -35 }],
    ['a slower band', { seconds: 2.7 }],
    ['a faster band', { seconds: 1.5 }],
  ])('%s', (_, how) => {
    expect(follow().play(`${VERSE} ${CHORUS}`, how)).toBe(VERSE_AND_CHORUS);
  });

  test('the sound of shapes under a capo', () => {
    expect(follow(`{capo: 2}\n${SONG}`).play('A F#m Bm E D A C#m E')).toBe(VERSE_AND_CHORUS);
  });

  test.each([
    ['a second verse with the chords of the first', VERSE, /^2.0 2.1 2.2 2.3$/],
    ['a skipped verse', BRIDGE, /^3.0 3.1 3.2 3.3$/],
    ['an unplanned chorus', `${CHORUS} ${VERSE}`, /^1.0 1.1 1.2 1.3 2.0 2.1 2.2 2.3$/],
    ['a chorus after the end', `${VERSE} ${BRIDGE} ${CHORUS}`, /3.3 1.0 1.1 1.2 1.3$/],
  ])('%s', (_, chords, moves) => {
    const band = follow();
    band.play(`${VERSE} ${CHORUS}`);
    expect(band.play(chords)).toMatch(moves);
  });
});

describe('with no match', () => {
  test('it waits 8 s, scrolls a chord a bar, and comes back to the band', () => {
    const band = follow();
    band.play('G Em');
    expect([band.play('-', { seconds: 7.7 }), band.mode()]).toEqual(['', 'waiting']);
    expect([band.play('-', { seconds: 0.6 }), band.mode()]).toEqual(['', 'timed']);
    expect(band.play('- - -')).toBe('0.2 0.3 1.0');
    expect([band.play('Am D'), band.mode()]).toEqual(['0.2 0.3', 'following']);
  });

  test('other music counts as none', () => {
    const band = follow();
    band.play('Ab Fm Bbm Eb Db Ab Cm Eb');
    expect(band.mode()).toBe('timed');
    expect(band.play(CHORUS)).toMatch(/1.2 1.3$/);
    expect(band.mode()).toBe('following');
  });

  test('Stage holds its place', () => {
    const band = follow(SONG, { holdsInSilence: true });
    band.play('G Em');
    band.follower.passUnheard(30);
    expect([band.play('-', { seconds: 30 }), band.mode()]).toEqual(['', 'waiting']);
    expect(band.play('Am D')).toBe('0.2 0.3');
  });

  test('and no microphone, it scrolls at once, at the chosen speed, as far as the end', () => {
    const { follower, newMoves } = follow();
    follower.passUnheard(2);
    follower.setSpeed(0.5);
    follower.passUnheard(2);
    expect(newMoves()).toBe('0.1');
    follower.passUnheard(2);
    follower.passUnheard(600);
    expect(newMoves()).toBe('0.2 3.3');
  });
});

describe('a tap', () => {
  test('chooses between verses that sound alike', () => {
    const band = follow();
    band.play('G Em');
    band.follower.moveTo({ sectionIndex: 2, chordIndex: 1 });
    expect(band.play('Em Am D')).toBe('2.2 2.3');
  });

  test('stands while the band finishes its line', () => {
    const band = follow();
    band.play('G Em');
    band.follower.moveTo({ sectionIndex: 3, chordIndex: 0 });
    expect(band.play('Am D')).toBe('');
    expect(band.play(BRIDGE)).toBe('3.1 3.2 3.3');
  });

  test('where there is no chord goes to the nearest one', () => {
    const { follower } = follow(`{start_of_verse}\nSolo letra\n{end_of_verse}\n${SONG}`);
    expect(follower.moveTo({ sectionIndex: 0, chordIndex: 0 })).toEqual({
      sectionIndex: 1,
      chordIndex: 0,
    });
    expect(follower.moveTo({ sectionIndex: 9, chordIndex: 9 })).toEqual({
      sectionIndex: 4,
      chordIndex: 3,
    });
  });
});

test('a chart of one chord stays on it, and one of none has no follower', () => {
  expect(follow('[G]Amén').play('G G C - - - - - - G')).toBe('');
  expect(createFollower(parseChordPro('Solo letra'), { onMove() {} })).toBeNull();
});
