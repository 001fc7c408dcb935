import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSubmitBlockers } from '@store/selectors';

export function formatSubmitBlockers(blockers, t) {
  return blockers.map(({ code, count }) => t(`checkout:blocker.${code}`, { count })).join(' · ');
}

/** Returns the unmet submit conditions, such as "2 blank items · signature needed", or ''. */
export function useSubmitBlockerText(installId) {
  const { t } = useTranslation('checkout');
  const blockers = useSelector((state) => selectSubmitBlockers(state, installId));
  return formatSubmitBlockers(blockers, t);
}
