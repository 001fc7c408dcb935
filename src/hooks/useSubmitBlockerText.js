import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline, selectSubmitBlockers } from '@store/selectors';

import { useDeepSelector } from './useDeepSelector';

export function formatSubmitBlockers(blockers, t, isOnline = true) {
  const getKey = (code) =>
    code === 'commissioning_queued' && !isOnline ? 'commissioning_offline' : code;
  return blockers
    .map(({ code, count }) => t(`checkout:blocker.${getKey(code)}`, { count }))
    .join(' · ');
}

/** Returns the unmet submit conditions, such as "2 blank items · signature needed", or ''. */
export function useSubmitBlockerText(installId) {
  const { t } = useTranslation('checkout');
  const blockers = useDeepSelector((state) => selectSubmitBlockers(state, installId));
  return formatSubmitBlockers(blockers, t, useSelector(selectIsOnline));
}
