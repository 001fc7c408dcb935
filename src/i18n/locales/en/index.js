import assistant from './assistant.json';
import attachments from './attachments.json';
import auth from './auth.json';
import checkIns from './checkIns.json';
import checkout from './checkout.json';
import common from './common.json';
import errors from './errors.json';
import guide from './guide.json';
import incidents from './incidents.json';
import install from './install.json';
import questions from './questions.json';
import records from './records.json';
import review from './review.json';
import settings from './settings.json';
import sites from './sites.json';
import survey from './survey.json';
import syncStatus from './syncStatus.json';

export default {
  assistant,
  attachments,
  auth,
  checkIns,
  checkout,
  common,
  errors,
  guide,
  incidents,
  install,
  questions,
  records,
  review,
  settings,
  sites,
  survey,
  syncStatus,
};
