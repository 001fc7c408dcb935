import { createContext } from 'react';

import { MAX_FONT_SCALE } from '@themes/typography';

/** How far the text inside may follow the system font size. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);
