import { getContrast, mix } from 'color2k';
import { describe, expect, test } from 'vitest';

import { ACCENTS, deriveColors } from '@/constants/colors';

const TONES = ['text', 'secondary', 'tertiary', 'accent', 'danger', 'success', 'paid'];

describe.each(['light', 'dark'])('%s', (scheme) => {
  test.each(Object.keys(ACCENTS))('text keeps a contrast of 4.5 with the %s accent', (accent) => {
    const colors = deriveColors(scheme, accent);
    const { page, card, inset, raised, backdrop } = colors;
    const softFills = [page, card].map((ground) =>
      mix(ground, colors.accent, scheme === 'dark' ? 0.14 : 0.1),
    );
    for (const ground of [page, card, inset, raised, backdrop, ...softFills]) {
      for (const tone of TONES) {
        expect(getContrast(colors[tone], ground), `${tone} on ${ground}`).toBeGreaterThanOrEqual(
          4.5,
        );
      }
    }
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  });
});
