import { APP_STATES, SETTINGS_STATES } from './app';
import { ASSISTANT_STATES, QUESTION_STATES } from './assistant';
import { CAMERA_STATES } from './camera';
import { CANCELLATION_STATES } from './cancellation';
import { CHECK_IN_STATES } from './checkIns';
import { CHECKOUT_STATES } from './checkout';
import { COMMISSION_STATES } from './commission';
import { CONVERSATION_STATES } from './conversation';
import { CORRECTION_STATES } from './corrections';
import { GUIDE_STATES } from './guide';
import { INCIDENT_STATES } from './incidents';
import { INSTALL_STATES } from './install';
import { NO_SIGNAL_STATES } from './noSignal';
import { RECORD_STATES } from './records';
import { REVIEW_STATES } from './review';
import { SIGN_IN_STATES } from './signIn';
import { SITES_STATES } from './sites';
import { STEP_KIND_STATES } from './stepKinds';
import { SURVEY_STATES } from './survey';
import { SYNC_STATUS_STATES } from './syncStatus';

/** A state is a function that takes an `AppDriver` and brings the app into that state. */
export const STATE_GROUPS = {
  'Sign-in': SIGN_IN_STATES,
  Sites: SITES_STATES,
  'Install overview': INSTALL_STATES,
  'Step kinds': STEP_KIND_STATES,
  Survey: SURVEY_STATES,
  Corrections: CORRECTION_STATES,
  Camera: CAMERA_STATES,
  Commission: COMMISSION_STATES,
  'Check-ins': CHECK_IN_STATES,
  'When a visit goes wrong': INCIDENT_STATES,
  Assistant: ASSISTANT_STATES,
  Questions: QUESTION_STATES,
  Conversation: CONVERSATION_STATES,
  Guide: GUIDE_STATES,
  Checkout: CHECKOUT_STATES,
  Review: REVIEW_STATES,
  Cancellation: CANCELLATION_STATES,
  'Sync status': SYNC_STATUS_STATES,
  'No signal': NO_SIGNAL_STATES,
  'Restores and conflicts': RECORD_STATES,
  Settings: SETTINGS_STATES,
  App: APP_STATES,
};

export const STATES = Object.assign({}, ...Object.values(STATE_GROUPS));

/** The states that are captured in every variant. */
export const MAIN_STATE_IDS = [
  'sign-in-expired',
  'sites-list',
  'install-in-progress',
  'install-returned',
  'install-site-details',
  'step-identifier-valid',
  'step-wiring-valid',
  'step-setpoint-invalid',
  'step-photo-invalid',
  'step-choice-valid',
  'survey-wire-color',
  'survey-same-as',
  'camera-batch-scan',
  'commission-failed',
  'commission-done',
  'check-in-online',
  'check-in-checkout',
  'assistant-answer',
  'questions-list',
  'conversation-ring',
  'guide-cited-passage',
  'incident-failed-check',
  'incident-checkout',
  'checkout-blanks',
  'checkout-uploading',
  'checkout-outbox',
  'checkout-signature-pad',
  'review-ringed-flag',
  'review-queue-open',
  'settings',
  'settings-sign-out-blocked',
  'app-drawer',
];
