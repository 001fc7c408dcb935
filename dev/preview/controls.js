const STORAGE_KEY = 'lineset-preview-controls';

const INITIAL_STATE = {
  isAirplaneMode: false,
  cameraPermission: 'granted',
  /** The id of a sample photo; null selects the first. */
  photoId: null,
  /** Above the app's 2048 px limit, so that the resize runs as it does on a phone. */
  photoLongEdgePixels: 2400,
  /** The `{ data, type }` in front of the camera, or null. */
  barcode: null,
  /** How many unused serials of each equipment type the panel has handed out. */
  usedSerialCounts: {},
};

const listeners = new Set();
let state = { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };

/** The simulated phone's state, which survives a reload as a real phone's does. */
export const getControls = () => state;

export function updateControls(changes) {
  const previousState = state;
  state = { ...state, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  listeners.forEach((listener) => listener(state, previousState));
}

export function subscribeToControls(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls `listener(value)` when the control `name` changes. */
export function subscribeToControl(name, listener) {
  return subscribeToControls((nextState, previousState) => {
    if (nextState[name] !== previousState[name]) listener(nextState[name]);
  });
}

/** The commands of the control panel, which tests call as `window.linesetPreview`. */
export const previewCommands = {
  setAirplaneMode: (isAirplaneMode) => updateControls({ isAirplaneMode }),
  setCameraPermission: (cameraPermission) => updateControls({ cameraPermission }),
  selectPhoto: (photoId) => updateControls({ photoId }),
  setPhotoLongEdge: (photoLongEdgePixels) => updateControls({ photoLongEdgePixels }),
  /** Holds a barcode in front of the camera until the scanner closes. */
  showBarcode: (data, type = 'code128') => updateControls({ barcode: { data, type } }),
};
