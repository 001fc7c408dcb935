import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import IconButton from '@components/atoms/IconButton';
import ProgressBar from '@components/atoms/ProgressBar';
import SyncLine from '@components/molecules/SyncLine';
import ScreenHeader from '@components/organisms/ScreenHeader';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useStyles } from '@hooks/useStyles';
import SiteMenuButton from '@screens/App/Incidents/SiteMenuButton';
import { selectStepCounts } from '@store/selectors';

import { createStyles } from './InstallHeader.styles';
import SiteDetailsSheet from './SiteDetailsSheet';

const InstallProgress = ({ install }) => {
  const { t } = useTranslation('install');
  const styles = useStyles(createStyles);
  const { doneStepCount, totalStepCount } = useDeepSelector((state) =>
    selectStepCounts(state, install.id),
  );

  return (
    <View style={styles.progress}>
      <SyncLine installId={install.id} isOnHeader />
      {totalStepCount > 0 && (
        <>
          <AppText variant="captionStrong" color="onHeader">
            {t('progress', { done: doneStepCount, count: totalStepCount })}
          </AppText>
          <ProgressBar
            label={t('sites:progress')}
            progress={doneStepCount / totalStepCount}
            color="accent"
            trackColor="headerTrack"
            style={styles.progressBar}
          />
        </>
      )}
    </View>
  );
};

const InstallHeader = ({ install }) => {
  const { t } = useTranslation('install');
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const { name, addressLine, city, contactName } = install.site;

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={[`${addressLine}, ${city}`, contactName].filter(Boolean).join(' · ')}
        actions={
          <>
            <IconButton
              icon={faCircleInfo}
              label={t('details.title')}
              color="onHeader"
              onPress={() => setIsDetailsOpen(true)}
            />
            <SiteMenuButton install={install} />
          </>
        }
      >
        {install.offlineReady && <InstallProgress install={install} />}
      </ScreenHeader>
      {isDetailsOpen && (
        <SiteDetailsSheet install={install} onClose={() => setIsDetailsOpen(false)} />
      )}
    </>
  );
};

export default InstallHeader;
