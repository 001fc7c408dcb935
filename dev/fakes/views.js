import { useEffect, useImperativeHandle } from 'react';

import { SAMPLE_PICTURE, SAMPLE_SIGNATURE } from './images.js';

// These components render nothing and import no React Native, so plain Node can load them.

/**
 * Creates a camera that a test drives with `setPermission` and `scanBarcode`.
 * @param {object} [options]
 * @param {'granted'|'denied'|'undetermined'} [options.permission]
 * @param {'granted'|'denied'} [options.promptResult] the user's answer to the permission prompt
 */
export function createFakeCamera({
  permission = 'granted',
  promptResult = 'granted',
  picture = SAMPLE_PICTURE,
} = {}) {
  let currentPermission = permission;
  let previewProps = null;

  const CameraPreview = ({ ref, isTorchOn, onReady, onError, onBarcode }) => {
    useImperativeHandle(ref, () => ({ takePicture: async () => picture }));
    useEffect(() => {
      previewProps = { isTorchOn, onError, onBarcode };
      return () => {
        previewProps = null;
      };
    }, [isTorchOn, onError, onBarcode]);
    useEffect(() => {
      onReady?.();
    }, [onReady]);
    return null;
  };

  return {
    CameraPreview,
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    },
    setPermission(nextPermission) {
      currentPermission = nextPermission;
    },
    scanBarcode: ({ data, type = 'code128', center = { x: 0, y: 0 } }) =>
      previewProps?.onBarcode?.({ data, type, center }),
    /** Returns the mounted preview's props, or null while the camera is closed. */
    getPreviewProps: () => previewProps,
  };
}

/** Creates a signature pad that a test signs with `drawStrokes`. */
export function createFakeSignaturePad() {
  let strokes = [];
  let strokeEndListener = null;

  const SignaturePad = ({ ref, onStrokeEnd }) => {
    useImperativeHandle(ref, () => ({
      clear() {
        strokes = [];
      },
      readSignature: async () => (strokes.length > 0 ? { ...SAMPLE_SIGNATURE, strokes } : null),
    }));
    useEffect(() => {
      strokeEndListener = onStrokeEnd;
    }, [onStrokeEnd]);
    useEffect(
      () => () => {
        strokes = [];
      },
      [],
    );
    return null;
  };

  return {
    SignaturePad,
    drawStrokes(newStrokes = SAMPLE_SIGNATURE.strokes) {
      strokes = [...strokes, ...newStrokes];
      strokeEndListener?.();
    },
  };
}
