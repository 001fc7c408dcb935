import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@context/AdaptersContext';
import { isRetailBarcodeType } from '@domain/barcode';
import { parseIdentifier } from '@domain/identifier';

/** A barcode reported again within this interval is ignored as a repeat. */
const REPEAT_INTERVAL_MS = 2000;

/** After a save, the technician has this long to move the camera to the next label. */
const PAUSE_MS = 1200;

function isInsideFrame(center, frame) {
  if (!frame) return true;
  const { x, y, width, height } = frame;
  return center.x >= x && center.x <= x + width && center.y >= y && center.y <= y + height;
}

/**
 * Debounces the camera's repeated barcode callbacks into one `saveIdentifier` call per barcode.
 * The camera analyses its whole image, so barcodes outside the frame are ignored here. One
 * with no position can be a neighbouring label, so it is saved only by `confirmCandidate`.
 * @param {object} step the identifier step
 * @param {(identifier: string) => Promise<string | null>} saveIdentifier resolves to an error
 *   message, or `null` once saved
 * @returns {{ handleBarcode: Function, handleFrameLayout: Function, errorMessage: string | null,
 *   isPaused: boolean, candidate: string | undefined, confirmCandidate: () => void }} the frame
 *   and the preview must have the same parent
 */
export function useBarcodeScan(step, saveIdentifier) {
  const { t } = useTranslation('survey');
  const { clock, haptics } = useAdapters();
  const [errorMessage, setErrorMessage] = useState(null);
  const [isPaused, setIsPaused] = useState(false);
  const [candidate, setCandidate] = useState(null);
  const acceptedIdentifierRef = useRef(null);
  const frameRef = useRef(null);
  const reportTimesRef = useRef(new Map());
  // True during a save and its pause. Callbacks arrive faster than state renders.
  const isBusyRef = useRef(false);

  useEffect(() => {
    if (!isPaused) return undefined;
    const timerId = clock.setTimeout(() => {
      isBusyRef.current = false;
      setIsPaused(false);
    }, PAUSE_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, isPaused]);

  const acceptIdentifier = async (identifier) => {
    isBusyRef.current = true;
    acceptedIdentifierRef.current = identifier;
    setCandidate(null);
    const reason = identifier ? await saveIdentifier(identifier) : t('camera.mismatch');
    setErrorMessage(reason);
    if (reason) {
      isBusyRef.current = false;
      haptics.notifyError();
    } else {
      setIsPaused(true);
      haptics.notifySuccess();
    }
  };

  /** A candidate that is still in view stays, so that it does not change under the finger. */
  const offerCandidate = (identifier) => {
    if (isBusyRef.current || identifier === acceptedIdentifierRef.current) return;
    const seenAtMs = clock.now();
    setCandidate((current) => {
      const isCurrentInView = current && seenAtMs - current.seenAtMs < REPEAT_INTERVAL_MS;
      return isCurrentInView && current.identifier !== identifier
        ? current
        : { identifier, seenAtMs };
    });
  };

  const confirmCandidate = () => {
    if (!isBusyRef.current) acceptIdentifier(candidate.identifier);
  };

  const handleBarcode = ({ data, type, center }) => {
    if (isRetailBarcodeType(type) || (center && !isInsideFrame(center, frameRef.current))) return;
    const identifier = parseIdentifier(data, step.pattern);
    if (identifier && !center) {
      offerCandidate(identifier);
      return;
    }
    const reportTimes = reportTimesRef.current;
    const isRepeat = clock.now() - (reportTimes.get(data) ?? -Infinity) < REPEAT_INTERVAL_MS;
    if (isBusyRef.current && !isRepeat) return;
    reportTimes.set(data, clock.now());
    if (!isRepeat) acceptIdentifier(identifier);
  };

  const handleFrameLayout = ({ nativeEvent }) => {
    frameRef.current = nativeEvent.layout;
  };

  return {
    handleBarcode,
    handleFrameLayout,
    errorMessage,
    isPaused,
    candidate: candidate?.identifier,
    confirmCandidate,
  };
}
