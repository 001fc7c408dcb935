import { listShownAttachments } from '../../domain/attachments.js';
import { listExceptions } from '../../domain/exceptions.js';
import { describeException } from '../infrastructure/incident-labels.js';

const EXCEPTION_APPEARANCE = {
  finding: { icon: 'triangle-exclamation', tone: 'warning' },
  not_installed: { icon: 'ban', tone: 'neutral' },
  not_tested: { icon: 'minus', tone: 'neutral' },
  replacement: { icon: 'right-left', tone: 'primary' },
  unrated: { icon: 'clipboard-list', tone: 'neutral' },
};

/** Lists an install's exceptions, each with its words, its appearance and its photos. */
export function listExceptionViews(bundle, evaluation) {
  return listExceptions(evaluation).map((exception) => ({
    ...exception,
    ...describeException(exception),
    ...EXCEPTION_APPEARANCE[exception.type],
    attachments: listShownAttachments(bundle, exception.incident?.id),
  }));
}
