import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';

export const QUESTION_STATUS_APPEARANCE = {
  pending_send: { tone: 'warning', icon: faClock },
  open: { tone: 'primary', icon: faPaperPlane },
  replied: { tone: 'success', icon: faCheck },
};
