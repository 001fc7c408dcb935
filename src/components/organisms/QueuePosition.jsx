import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faListOl } from '@fortawesome/free-solid-svg-icons/faListOl';
import { useTranslation } from 'react-i18next';

import Notice from '@components/molecules/Notice';
import { useQueuePosition } from '@hooks/useQueuePosition';

/** Says who has a submitted install open, or how many are ahead of it. */
const QueuePosition = ({ installId }) => {
  const { t } = useTranslation('review');
  const position = useQueuePosition(installId);
  if (!position) return null;

  const { reviewerName: name, aheadCount: count } = position;
  if (name) return <Notice icon={faEye} title={t('queue.open', { name })} isAnnounced />;
  const title = count === 0 ? t('queue.next') : t('queue.ahead', { count });
  return <Notice tone="neutral" icon={faListOl} title={title} />;
};

export default QueuePosition;
