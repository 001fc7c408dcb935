import { createContext } from 'react';

/** `{ openIds, setOpenIds }`: the open sheets, dialogs and viewers, with the topmost last. */
export const OverlayContext = createContext(null);
