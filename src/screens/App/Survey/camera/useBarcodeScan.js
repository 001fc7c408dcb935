import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@context/AdaptersContext';
import { isRetailBarcodeType } from '@domain/barcode';
import { parseIdentifier } from '@domain/identifier';

/** A barcode reported again within this interval is ignored as a repeat. */
const REPEAT_INTERVAL_MS = 2000;

/**
 * Debounces the camera's repeated barcode callbacks into one `saveIdentifier` call per barcode.
 * @param {object} step the identifier step
 * @param {(identifier: string) => Promise<string | null>} saveIdentifier resolves to an error
 *   message, or `null` once saved
 * @returns {{ handleBarcode: Function, errorMessage: string | null }}
 */
export function useBarcodeScan(step, saveIdentifier) {
  const { t } = useTranslation('survey');
  const { clock, haptics } = useAdapters();
  const [errorMessage, setErrorMessage] = useState(null);
  const reportTimesRef = useRef(new Map());
  const isSavingRef = useRef(false);

  const isRepeatedReport = (data) => {
    const previousMs = reportTimesRef.current.get(data) ?? -Infinity;
    reportTimesRef.current.set(data, clock.now());
    return clock.now() - previousMs < REPEAT_INTERVAL_MS;
  };

  const handleBarcode = async ({ data, type }) => {
    if (isSavingRef.current || isRetailBarcodeType(type) || isRepeatedReport(data)) return;
    isSavingRef.current = true;
    const identifier = parseIdentifier(data, step.pattern);
    const reason = identifier ? await saveIdentifier(identifier) : t('camera.mismatch');
    isSavingRef.current = false;

    setErrorMessage(reason);
    if (reason) haptics.notifyError();
    else haptics.notifySuccess();
  };

  return { handleBarcode, errorMessage };
}
