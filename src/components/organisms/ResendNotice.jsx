import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { selectInstallUnsentCount } from '@store/selectors';
import { dismissResendNotice } from '@store/thunks';

/** Says that the server had lost some of an install's work, and what this phone did about it. */
const ResendNotice = ({ install: { id: installId, resend } }) => {
  const { t } = useTranslation('records');
  const runAction = useAction();
  const isAllSent = useSelector((state) => selectInstallUnsentCount(state, installId) === 0);
  if (!resend) return null;

  const { itemCount, missingImageCount } = resend;
  const sentences = [
    itemCount > 0 && !isAllSent && t('resend.sending', { count: itemCount }),
    itemCount > 0 && isAllSent && t('resend.sent', { count: itemCount }),
    missingImageCount > 0 && t('resend.missingImages', { count: missingImageCount }),
  ];
  return (
    <Notice
      tone={missingImageCount > 0 ? 'warning' : 'primary'}
      icon={faClockRotateLeft}
      title={t('resend.title')}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t('syncStatus:acknowledge'),
        onPress: () => runAction(dismissResendNotice({ installId })),
      }}
    />
  );
};

export default ResendNotice;
