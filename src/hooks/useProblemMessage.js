import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@domain/setpoint';

/**
 * Returns a function that maps a validation problem to its message.
 * @returns {(problem: import('@domain/answer').Problem, length?: 'long' | 'short') => string}
 */
export function useProblemMessage() {
  const { t } = useTranslation('common');
  return useCallback(
    ({ code, terminals, min, max, ...values }, length = 'long') =>
      t(`problem.${code}.${length}`, {
        ...values,
        terminals: terminals?.join(', '),
        min: formatNumber(min),
        max: formatNumber(max),
      }),
    [t],
  );
}
