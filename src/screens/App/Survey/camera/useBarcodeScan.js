import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@context/AdaptersContext';
import { isRetailBarcodeType } from '@domain/barcode';
import { parseIdentifier } from '@domain/identifier';

/** A code reported again within this interval has stayed in front of the camera. */
const REPEAT_INTERVAL_MS = 2000;

/**
 * Turns the camera's repeated barcode callbacks into one `saveIdentifier` call for each sighting.
 * @param {object} step the identifier step
 * @param {(identifier: string) => Promise<string | null>} saveIdentifier resolves to the reason
 *   for a refusal, or `null` once saved
 * @returns {{ handleBarcode: Function, refusal: string | null }}
 */
export function useBarcodeScan(step, saveIdentifier) {
  const { t } = useTranslation('survey');
  const { clock, haptics } = useAdapters();
  const [refusal, setRefusal] = useState(null);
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

    setRefusal(reason);
    if (reason) haptics.notifyError();
    else haptics.notifySuccess();
  };

  return { handleBarcode, refusal };
}
