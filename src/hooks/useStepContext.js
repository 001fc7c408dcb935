import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { COMMISSION_STEP_ID } from '@domain/steps';
import { selectDeviceEvaluation } from '@store/selectors';

/**
 * Describes a survey step outside the survey. `label` reads "Dining room · Wiring".
 * @param {{ installId?: string, deviceId?: string | null, stepId?: string | null }} target
 * @returns {{ device: object, step?: object, label: string } | null} `null` when the device is not
 *   on the phone
 */
export function useStepContext({ installId, deviceId, stepId }) {
  const { t } = useTranslation('assistant');
  const evaluation = useSelector((state) =>
    deviceId ? selectDeviceEvaluation(state, installId, deviceId) : null,
  );
  if (!evaluation) return null;

  const { device, steps } = evaluation;
  const step = steps.find((stepEvaluation) => stepEvaluation.step.id === stepId)?.step;
  const stepLabel = stepId === COMMISSION_STEP_ID ? t('commissionStep') : step?.label;
  return { device, step, label: [device.label, stepLabel].filter(Boolean).join(' · ') };
}
