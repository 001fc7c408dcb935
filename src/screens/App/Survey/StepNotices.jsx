import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { StepConflictNotices } from '@components/organisms/ConflictNotices';
import { INSTALL_STATUS, isReviewDecided } from '@domain/install-status';
import { useErrorMessage } from '@hooks/useErrorMessage';
import FlaggedPhotos from '@screens/App/Flags/FlaggedPhotos';
import FlagNotice from '@screens/App/Flags/FlagNotice';
import { selectFlags, selectInstall } from '@store/selectors';
import { spacing } from '@themes/metrics';

const RETRY_BUTTON_STYLE = { alignSelf: 'flex-start', marginTop: spacing.xs };

function getReadOnlyReason({ isMissing, isReassigned, submit, status }) {
  if (isMissing) return 'missing';
  if (isReassigned) return 'reassigned';
  return submit.state === 'none' && isReviewDecided(status) ? status : INSTALL_STATUS.SUBMITTED;
}

/** The reviewer's flags on a step, its conflicts, why it is read-only, and a failed save. */
const StepNotices = ({ target, form, isEditable, onReplyChange }) => {
  const { t } = useTranslation('survey');
  const getErrorMessage = useErrorMessage();
  const { installId, deviceId, stepId } = target;
  const flags = useSelector((state) => selectFlags(state, installId));
  const isCancelled = useSelector((state) => Boolean(selectInstall(state, installId).cancellation));
  const readOnlyReason = useSelector((state) => getReadOnlyReason(selectInstall(state, installId)));

  return (
    <>
      {flags
        .filter((flag) => flag.deviceId === deviceId && flag.stepId === stepId)
        .map((flag) => (
          <FlagNotice
            key={flag.id}
            installId={installId}
            flag={flag}
            onReplyChange={onReplyChange}
          />
        ))}
      <FlaggedPhotos target={target} canRetake={isEditable} />
      <StepConflictNotices target={target} isEditable={isEditable} />
      {!isEditable && (
        <Notice
          tone="neutral"
          icon={faLock}
          message={isCancelled ? t('sites:cancelled.readOnly') : t(`readOnly.${readOnlyReason}`)}
        />
      )}
      {form.saveError && (
        <Notice tone="error" message={getErrorMessage(form.saveError)}>
          <Button
            variant="outlined"
            label={t('saveAgain')}
            onPress={form.retrySave}
            style={RETRY_BUTTON_STYLE}
          />
        </Notice>
      )}
    </>
  );
};

export default StepNotices;
