/**
 * A long list keeps this many screen heights of rows mounted. The default, 21, takes seconds to
 * render after a screen opens, and taps wait behind it.
 */
export const LIST_WINDOW_SIZE = 5;
