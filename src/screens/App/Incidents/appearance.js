import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

export const EXCEPTION_APPEARANCE = {
  finding: { tone: 'warning', icon: faTriangleExclamation },
  not_installed: { tone: 'neutral', icon: faBan },
  not_tested: { tone: 'neutral', icon: faMinus },
  replacement: { tone: 'primary', icon: faRightLeft },
  unrated: { tone: 'neutral', icon: faClipboardList },
};

/** A passed check has no entry: it looks like any other valid answer. */
export const OUTCOME_APPEARANCE = {
  problem: EXCEPTION_APPEARANCE.finding,
  not_tested: EXCEPTION_APPEARANCE.not_tested,
  unrated: EXCEPTION_APPEARANCE.unrated,
};

export const DEPARTURE_ICONS = {
  another_day: faCalendarDay,
  no_access: faLock,
  nobody_to_sign: faSignature,
};
