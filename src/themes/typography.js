import { Platform } from 'react-native';

export const monospaceFontFamily = Platform.select({ ios: 'Menlo', default: 'monospace' });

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
  code: { fontSize: 15, lineHeight: 22, fontFamily: monospaceFontFamily },
};
