import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@hooks/useErrorMessage';

/**
 * Describes a device's failed commissioning.
 * @param {import('@domain/evaluation').DeviceEvaluation} evaluation
 * @returns {{ message: string, isSerialRejected: boolean } | null} `null` in any other state
 */
export function useCommissionError({ device, serial }) {
  const { t } = useTranslation('survey');
  const getErrorMessage = useErrorMessage();
  if (device.commissionState !== 'failed') return null;

  const { commissionErrorCode: code, commissionError: message, serialHolder } = device;
  const getMessage = () => {
    if (serialHolder) return t('commission.boundTo', { ...serialHolder, serial });
    return code ? getErrorMessage({ code, message, details: { serial } }) : message;
  };
  return { message: getMessage(), isSerialRejected: Boolean(code?.startsWith('serial_')) };
}
