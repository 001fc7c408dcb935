import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '@components/molecules/Notice';
import { isReviewDecided } from '@domain/install-status';
import { selectInstall } from '@store/selectors';

function getMessage(t, { isMissing, isReassigned, cancellation, submit, status }) {
  if (isMissing) return t('readOnly.missing');
  if (isReassigned) return t('readOnly.reassigned');
  if (cancellation) return t('sites:cancelled.readOnly');
  if (submit.state !== 'none') return t('readOnly.queued');
  return isReviewDecided(status) ? t(`readOnly.${status}`) : t('readOnly.submitted');
}

/** Says why a page cannot be changed. */
const ReadOnlyNotice = ({ installId, title }) => {
  const { t } = useTranslation('survey');
  const message = useSelector((state) => getMessage(t, selectInstall(state, installId)));
  return (
    <Notice
      tone="neutral"
      icon={faLock}
      title={title}
      message={message}
      isAnnounced={Boolean(title)}
    />
  );
};

export default ReadOnlyNotice;
