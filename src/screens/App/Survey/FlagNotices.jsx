import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';

import Notice from '@components/molecules/Notice';

const FLAG_TONES = { return: 'error', advice: 'warning' };

/** The reviewer's comments on a step or a device. */
const FlagNotices = ({ flags }) => {
  const { t } = useTranslation('survey');
  return flags.map(({ id, kind, comment }) => (
    <Notice
      key={id}
      tone={FLAG_TONES[kind]}
      icon={faFlag}
      title={t(`flag.${kind}`)}
      message={comment}
    />
  ));
};

export default FlagNotices;
