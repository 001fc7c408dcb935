import { Platform } from 'react-native';

const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** The upper limit of the system font scale. */
export const MAX_FONT_SCALE = 2;

/** The limit for headers, docked buttons and icons, which leaves most of the screen to content. */
export const COMPACT_FONT_SCALE = 1.4;

/** Lower limits for the large variants, so that a long word still fits on a line. */
export const fontScaleLimits = { display: 1.3, headline: 1.6, title: 1.7 };

export const typography = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  subtitle: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  code: { fontSize: 15, lineHeight: 22, fontFamily: MONOSPACE_FONT_FAMILY },
};
