const PHONE = {
  viewport: { width: 390, height: 844 },
  languageCode: 'en',
  hasLongNames: false,
  fontScale: 1,
};

/** The conditions in which a state can be shown. */
export const VARIANTS = {
  standard: PHONE,
  small: { ...PHONE, viewport: { width: 320, height: 568 } },
  spanish: { ...PHONE, languageCode: 'es' },
  'long-names': { ...PHONE, hasLongNames: true },
  'large-text': { ...PHONE, fontScale: 2 },
};
