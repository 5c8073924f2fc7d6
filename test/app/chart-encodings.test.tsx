import { readChartFile } from '@salterio/core/chart/read-file';

const CHART = '{title: Canción del corazón}\n[G]Señor, tú eres mi [C]razón y mi canción';

// Expo's TextDecoder, which stands here as on a phone, knows only UTF-8.
test.each([
  ['latin1', CHART],
  ['utf16le', `\ufeff${CHART}`],
] as const)('a phone imports a file in %s', (encoding, text) => {
  const [reading] = readChartFile('canto.txt', Uint8Array.from(Buffer.from(text, encoding)));
  expect(reading).toMatchObject({ charts: [{ title: 'Canción del corazón' }] });
});
