import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { colorsByScheme, TONES } from '@themes/colors';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BOUNDARY_CONTRAST = 3;

const tones = Object.values(TONES);
const pairEach = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...pairEach(['text', ...tones.map(({ color }) => color)], ['background', 'surface']),
  ...pairEach(
    ['text', 'textMuted'],
    tones.map(({ container }) => container),
  ),
  ...tones.map(({ color, container }) => [color, container]),
  ...pairEach(
    ['onHeader', 'onHeaderMuted', 'onHeaderSuccess', 'accent'],
    ['header', 'brand', 'viewfinder'],
  ),
  ['onPrimary', 'primary'],
  ['surface', 'error'],
  ['brand', 'paper'],
  ['onHeader', 'terminal'],
];

describe.each(Object.entries(colorsByScheme))('%s theme', (_scheme, colors) => {
  const getContrast = (foreground, background) =>
    colord(colors[foreground]).contrast(colors[background]);

  test.each(TEXT_PAIRS)('%s text is legible on %s', (foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test("a field's outline is visible on its surface", () => {
    expect(getContrast('outline', 'surface')).toBeGreaterThanOrEqual(MIN_BOUNDARY_CONTRAST);
  });
});
