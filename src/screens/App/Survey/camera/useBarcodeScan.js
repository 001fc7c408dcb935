import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@context/AdaptersContext';
import { isRetailBarcodeType } from '@domain/barcode';
import { parseIdentifier } from '@domain/identifier';

/**
 * Turns the camera's repeated barcode callbacks into one `saveIdentifier` call for each code.
 * @param {object} step the identifier step
 * @param {(identifier: string) => Promise<string | null>} saveIdentifier resolves to the reason
 *   for a refusal, or `null` once saved
 * @returns {{ handleBarcode: Function, refusal: string | null }}
 */
export function useBarcodeScan(step, saveIdentifier) {
  const { t } = useTranslation('survey');
  const { haptics } = useAdapters();
  const [refusal, setRefusal] = useState(null);
  const seenCodesRef = useRef(new Set());
  const isSavingRef = useRef(false);

  const handleBarcode = async ({ data, type }) => {
    if (isSavingRef.current || isRetailBarcodeType(type) || seenCodesRef.current.has(data)) return;
    seenCodesRef.current.add(data);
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
