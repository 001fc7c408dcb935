import { useDeepSelector } from '@hooks/useDeepSelector';
import { selectEvaluation, selectFlags, selectSteps } from '@store/selectors';

import { listFlaggedSteps } from './flaggedSteps';

/** Returns the install's `listFlaggedSteps`, which is empty until it is downloaded. */
export function useFlaggedSteps(installId) {
  return useDeepSelector((state) =>
    listFlaggedSteps(
      selectFlags(state, installId),
      selectSteps(state, installId),
      selectEvaluation(state, installId),
    ),
  );
}
