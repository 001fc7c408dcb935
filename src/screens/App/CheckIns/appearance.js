import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';

/** By the state of `getConnection`, and `was_online` for an `online` that the phone cannot confirm. */
export const CONNECTION_APPEARANCE = {
  online: { tone: 'success', icon: faTowerBroadcast },
  was_online: { tone: 'neutral', icon: faClock },
  silent: { tone: 'warning', icon: faLinkSlash },
  never_heard: { tone: 'warning', icon: faLinkSlash },
};
