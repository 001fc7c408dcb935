import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMicrochip } from '@fortawesome/free-solid-svg-icons/faMicrochip';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPlug } from '@fortawesome/free-solid-svg-icons/faPlug';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { faTemperatureLow } from '@fortawesome/free-solid-svg-icons/faTemperatureLow';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

import { INSTALL_STATUS } from '@domain/install-status';

export const EQUIPMENT_ICONS = {
  gateway: faTowerBroadcast,
  controller: faMicrochip,
  thermostat: faTemperatureHalf,
  refrigeration_unit: faSnowflake,
  temp_sensor: faTemperatureLow,
};

export const INSTALL_STATUS_APPEARANCE = {
  [INSTALL_STATUS.ASSIGNED]: { tone: 'neutral', icon: faCalendarDay },
  [INSTALL_STATUS.IN_PROGRESS]: { tone: 'primary', icon: faScrewdriverWrench },
  [INSTALL_STATUS.SUBMITTED]: { tone: 'warning', icon: faHourglassHalf },
  [INSTALL_STATUS.APPROVED]: { tone: 'success', icon: faCheck },
  [INSTALL_STATUS.RETURNED]: { tone: 'error', icon: faRotateLeft },
};

export const COMMISSION_STATE_APPEARANCE = {
  not_started: { tone: 'neutral', icon: faPlug },
  queued: { tone: 'warning', icon: faClock },
  commissioned: { tone: 'success', icon: faCheck },
  failed: { tone: 'error', icon: faTriangleExclamation },
};

export const QUESTION_STATUS_APPEARANCE = {
  not_sent: { tone: 'warning', icon: faTriangleExclamation },
  pending_send: { tone: 'warning', icon: faClock },
  open: { tone: 'primary', icon: faPaperPlane },
  replied: { tone: 'success', icon: faCheck },
};

export const TONE_ICONS = {
  neutral: faCircleInfo,
  primary: faCircleInfo,
  success: faCircleCheck,
  warning: faTriangleExclamation,
  error: faCircleExclamation,
};
