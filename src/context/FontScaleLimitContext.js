import { createContext } from 'react';

import { MAX_FONT_SCALE } from '@themes/typography';

/** The `maxFontSizeMultiplier` of the text inside the provider. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);
