import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import AppText from '@components/atoms/AppText';
import SectionTitle from '@components/atoms/SectionTitle';
import OfflineBanner from '@components/molecules/OfflineBanner';
import PullToRefresh from '@components/molecules/PullToRefresh';
import ConflictNotices from '@components/organisms/ConflictNotices';
import InstallGoneView from '@components/organisms/InstallGoneView';
import ResendNotice from '@components/organisms/ResendNotice';
import ReviewStatus from '@components/organisms/ReviewStatus';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { LIST_WINDOW_SIZE } from '@constants/lists';
import { isInstallReturned } from '@domain/install-status';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useNewSerialPull } from '@hooks/useNewSerialPull';
import { usePullOnMount } from '@hooks/usePullOnMount';
import { useStyles } from '@hooks/useStyles';
import DepartureNotice from '@screens/App/Incidents/DepartureNotice';
import IncidentDraftNotices from '@screens/App/Incidents/IncidentDraftNotices';
import SiteMenuButton from '@screens/App/Incidents/SiteMenuButton';
import FlagList from '@screens/App/Install/FlagList';
import { useFlaggedSteps } from '@screens/App/Install/useFlaggedSteps';
import { selectDeviceGroups, selectInstallDetails } from '@store/selectors';

import ChangesSinceSigning from './ChangesSinceSigning';
import { createStyles } from './CheckoutScreen.styles';
import CheckoutSummary from './CheckoutSummary';
import ManagerNameField from './ManagerNameField';
import ReadBackCard from './ReadBackCard';
import SignatureBox from './SignatureBox';
import SubmitDock from './SubmitDock';
import UploadPanel from './UploadPanel';
import { useScrollToEnd } from './useScrollToEnd';

const INITIAL_ROW_COUNT = 5;

/**
 * A FlatList mounts all its rows while the end of its window is in none of them, as it is within a
 * long header or a gap. So the summary is a row, and the rows are spaced by padding.
 */
const SUMMARY_ROW = { id: 'summary' };

const renderScrollView = (scrollViewProps) => <ScreenScrollView {...scrollViewProps} />;

/** Lists the devices in group order; `group` is set on the first row of each group. */
function listReadBackRows(groups) {
  return groups.flatMap((group) =>
    group.deviceIds.map((id, index) => ({ id, group: index === 0 ? group : null })),
  );
}

const CheckoutScreen = ({ route, navigation }) => {
  const { installId } = route.params;
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const { listProps, scrollToEnd, scrollToTop } = useScrollToEnd();
  const install = useDeepSelector((state) => selectInstallDetails(state, installId));
  const groups = useDeepSelector((state) => selectDeviceGroups(state, installId, 'devices'));
  const flaggedSteps = useFlaggedSteps(installId);
  usePullOnMount();
  useNewSerialPull({ installId });

  const handleOpenStep = useCallback(
    (deviceId, stepId) => navigation.navigate('Survey', { installId, deviceId, stepId }),
    [navigation, installId],
  );

  if (!install || !groups) return <InstallGoneView />;

  const renderSummary = () => (
    <View style={[styles.block, styles.row]}>
      <ResendNotice install={install} />
      <ReviewStatus install={install} />
      <ConflictNotices installId={installId} onOpenStep={handleOpenStep} />
      <DepartureNotice install={install} />
      <IncidentDraftNotices installId={installId} />
      <FlagList
        flaggedSteps={flaggedSteps}
        isReturned={isInstallReturned(install.status)}
        onOpenStep={({ deviceId, stepId }) => handleOpenStep(deviceId, stepId)}
      />
      <CheckoutSummary install={install} onOpenStep={handleOpenStep} />
    </View>
  );

  const renderDevice = ({ id, group }) => (
    <View style={[styles.block, styles.row]}>
      {group && (
        <SectionTitle>
          {t(`common:equipmentGroup.${group.equipmentType}`, { total: group.deviceIds.length })}
        </SectionTitle>
      )}
      <ReadBackCard installId={installId} deviceId={id} onOpenStep={handleOpenStep} />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={install.site.name}
        actions={<SiteMenuButton install={install} />}
      />
      <OfflineBanner />
      <FlatList
        {...listProps}
        testID="read-back-list"
        data={[SUMMARY_ROW, ...listReadBackRows(groups)]}
        renderItem={({ item }) => (item === SUMMARY_ROW ? renderSummary() : renderDevice(item))}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.content}
        renderScrollComponent={renderScrollView}
        ListFooterComponent={
          <View style={styles.block}>
            <UploadPanel installId={installId} />
            <AppText role="heading" variant="subtitle" style={styles.signOffTitle}>
              {t('signOff.title')}
            </AppText>
            <ManagerNameField installId={installId} isEditable={install.isOpen} />
            <SignatureBox installId={installId} isEditable={install.isOpen} />
            <ChangesSinceSigning installId={installId} isEditable={install.isOpen} />
          </View>
        }
        refreshControl={<PullToRefresh />}
      />
      <SubmitDock
        install={install}
        flaggedSteps={flaggedSteps}
        onOpenSignOff={scrollToEnd}
        onSubmitted={scrollToTop}
      />
    </Screen>
  );
};

export default CheckoutScreen;
