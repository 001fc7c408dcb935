import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

const PAPER_COLOR = '#FFFFFF';
const READ_TIMEOUT_MS = 5000;

// The app draws its own buttons and frame around the pad.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; bottom: 0; }
  .m-signature-pad--body canvas { border-radius: 0; box-shadow: none; touch-action: none; }
  .m-signature-pad--footer { display: none; }
`;

const WEB_VIEW_PROPS = { overScrollMode: 'never', automaticallyAdjustContentInsets: false };

const parseStrokes = (json) =>
  JSON.parse(json).map(({ points }) => points.map(({ x, y }) => ({ x, y })));

/**
 * A WebView canvas. `ref.readSignature()` resolves with `{ base64Png, strokes }`, or null for an
 * empty pad. If the WebView stops responding, it is replaced with an empty one, and a pending read
 * rejects with the code `signature_pad_failed`.
 */
const SignaturePad = ({ ref, style, penColor, onStrokeEnd }) => {
  const canvasRef = useRef(null);
  const hasStrokesRef = useRef(false);
  const pendingReadsRef = useRef([]);
  const strokesRef = useRef([]);

  const resolvePendingReads = (signature) =>
    pendingReadsRef.current.splice(0).forEach(({ resolve }) => resolve(signature));

  const restartWebView = (reason) => {
    const error = Object.assign(new Error(reason), { code: 'signature_pad_failed' });
    pendingReadsRef.current.splice(0).forEach(({ reject }) => reject(error));
    hasStrokesRef.current = false;
    canvasRef.current?.reinitialize();
  };

  const handleEmpty = () => {
    hasStrokesRef.current = false;
    resolvePendingReads(null);
  };

  const handleStrokeEnd = () => {
    hasStrokesRef.current = true;
    onStrokeEnd?.();
  };

  // The WebView responds in two messages: the strokes first, then the image.
  const handleStrokeData = (json) => {
    strokesRef.current = parseStrokes(json);
    canvasRef.current.readSignature();
  };

  const handleImage = (dataUri) =>
    resolvePendingReads({ base64Png: dataUri.split(',')[1], strokes: strokesRef.current });

  useImperativeHandle(ref, () => ({
    clear() {
      canvasRef.current.clearSignature();
      handleEmpty();
    },
    async readSignature() {
      // A WebView that is still loading never responds.
      if (!hasStrokesRef.current) return null;
      const timerId = setTimeout(
        () => restartWebView(`The WebView did not respond within ${READ_TIMEOUT_MS} ms`),
        READ_TIMEOUT_MS,
      );
      return new Promise((resolve, reject) => {
        pendingReadsRef.current.push({ resolve, reject });
        canvasRef.current.getData();
      }).finally(() => clearTimeout(timerId));
    },
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      style={style}
      penColor={penColor}
      backgroundColor={PAPER_COLOR}
      minWidth={1.5}
      maxWidth={3.5}
      trimWhitespace
      showsVerticalScrollIndicator={false}
      webStyle={WEB_STYLE}
      webviewProps={{
        ...WEB_VIEW_PROPS,
        // The library handles only iOS's event. On Android the WebView is unusable after this one.
        onRenderProcessGone: () => restartWebView("The WebView's render process is gone"),
      }}
      onEnd={handleStrokeEnd}
      onGetData={handleStrokeData}
      onOK={handleImage}
      onEmpty={handleEmpty}
      // iOS can terminate the WebView's process, after which the library loads an empty pad.
      onLoadEnd={handleEmpty}
    />
  );
};

export const signaturePad = { SignaturePad };
