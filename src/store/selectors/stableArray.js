import { weakMapMemoize } from '@reduxjs/toolkit';

const collectElements = weakMapMemoize((...elements) => elements);

/** Returns one array for as long as `elements` holds the same objects, so nothing re-renders. */
export function getStableArray(elements) {
  return collectElements(...elements);
}
