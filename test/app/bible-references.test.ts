import { osisOf } from '@salterio/core/bible/passage';
import { loadReferenceReader } from '@salterio/core/bible/references';

// The parser leans on structuredClone, which on a phone, as here, is Expo's polyfill.
test.each([
  ['es', '1ra de Juan 4:7-8', '1John.4.7-1John.4.8'],
  ['pt', 'João 3:16', 'John.3.16'],
] as const)('a phone reads a reference in %s', async (language, text, osis) => {
  const reading = (await loadReferenceReader()).read(text, language);
  expect(osisOf(reading.ranges)).toBe(osis);
});
