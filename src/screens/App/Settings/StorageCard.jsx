import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faDatabase } from '@fortawesome/free-solid-svg-icons/faDatabase';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import Icon from '@components/atoms/Icon';
import Spinner from '@components/atoms/Spinner';
import ListRow from '@components/molecules/ListRow';
import Notice from '@components/molecules/Notice';
import { useFormatters } from '@hooks/useFormatters';
import { measureStorage } from '@store/thunks';

const ROWS = [
  { field: 'photoBytes', icon: faImages },
  { field: 'guideBytes', icon: faBookOpen },
  { field: 'totalBytes', icon: faDatabase },
];

const StorageCard = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { formatBytes } = useFormatters();
  const [{ usage, hasFailed }, setResult] = useState({});

  useFocusEffect(
    useCallback(() => {
      dispatch(measureStorage()).then(
        (measuredUsage) => setResult({ usage: measuredUsage }),
        () => setResult({ hasFailed: true }),
      );
    }, [dispatch]),
  );

  if (hasFailed) return <Notice tone="error" message={t('storage.failed')} />;
  return (
    <Card isDivided>
      {ROWS.map(({ field, icon }) => (
        <ListRow
          key={field}
          title={t(`storage.${field}`)}
          leading={<Icon icon={icon} color="textMuted" size={18} />}
          trailing={
            usage ? <AppText color="textMuted">{formatBytes(usage[field])}</AppText> : <Spinner />
          }
        />
      ))}
    </Card>
  );
};

export default StorageCard;
