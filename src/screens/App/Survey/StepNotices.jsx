import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '@components/molecules/Notice';
import { StepConflictNotices } from '@components/organisms/ConflictNotices';
import { useErrorMessage } from '@hooks/useErrorMessage';
import FlaggedPhotos from '@screens/App/Flags/FlaggedPhotos';
import FlagNotice from '@screens/App/Flags/FlagNotice';
import { selectFlags } from '@store/selectors';

import ReadOnlyNotice from './ReadOnlyNotice';

/** The reviewer's flags on a step, its conflicts, why it is read-only, and a failed save. */
const StepNotices = ({ target, form, isEditable, registerUnsentReply }) => {
  const { t } = useTranslation('survey');
  const getErrorMessage = useErrorMessage();
  const { installId, deviceId, stepId } = target;
  const flags = useSelector((state) => selectFlags(state, installId));

  return (
    <>
      {flags
        .filter((flag) => flag.deviceId === deviceId && flag.stepId === stepId)
        .map((flag) => (
          <FlagNotice
            key={flag.id}
            installId={installId}
            flag={flag}
            registerUnsentReply={registerUnsentReply}
          />
        ))}
      <FlaggedPhotos target={target} canRetake={isEditable} />
      <StepConflictNotices target={target} isEditable={isEditable} />
      {!isEditable && <ReadOnlyNotice installId={installId} />}
      {form.saveError && (
        <Notice
          tone="error"
          message={getErrorMessage(form.saveError)}
          action={{ label: t('saveAgain'), onPress: form.retrySave }}
        />
      )}
    </>
  );
};

export default StepNotices;
