import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useDispatch } from 'react-redux';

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
import { useStyles } from '@hooks/useStyles';
import DepartureNotice from '@screens/App/Incidents/DepartureNotice';
import SiteMenuButton from '@screens/App/Incidents/SiteMenuButton';
import FlagList from '@screens/App/Install/FlagList';
import { useFlaggedSteps } from '@screens/App/Install/useFlaggedSteps';
import { selectDeviceGroups, selectInstallDetails } from '@store/selectors';
import { pullChanges } from '@store/thunks';

import ChangesSinceSigning from './ChangesSinceSigning';
import { createStyles } from './CheckoutScreen.styles';
import CheckoutSummary from './CheckoutSummary';
import ManagerNameField from './ManagerNameField';
import ReadBackCard from './ReadBackCard';
import SignatureBox from './SignatureBox';
import SubmitDock from './SubmitDock';
import UploadPanel from './UploadPanel';
import { useScrollToEnd } from './useScrollToEnd';

const INITIAL_CARD_COUNT = 4;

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
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const { listProps, scrollToEnd, scrollToTop } = useScrollToEnd();
  const install = useDeepSelector((state) => selectInstallDetails(state, installId));
  const groups = useDeepSelector((state) => selectDeviceGroups(state, installId, 'devices'));
  const flaggedSteps = useFlaggedSteps(installId);

  // No socket event announces another phone's answers, and the manager signs for this read-back.
  useEffect(() => {
    dispatch(pullChanges());
  }, [dispatch]);

  const handleOpenStep = useCallback(
    (deviceId, stepId) => navigation.navigate('Survey', { installId, deviceId, stepId }),
    [navigation, installId],
  );

  if (!install || !groups) return <InstallGoneView />;

  const renderRow = ({ item: { id, group } }) => (
    <View style={styles.block}>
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
        data={listReadBackRows(groups)}
        renderItem={renderRow}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={
          <View style={styles.block}>
            <ResendNotice install={install} />
            <ReviewStatus install={install} />
            <ConflictNotices installId={installId} onOpenStep={handleOpenStep} />
            <DepartureNotice install={install} />
            <FlagList
              flaggedSteps={flaggedSteps}
              isReturned={isInstallReturned(install.status)}
              onOpenStep={({ deviceId, stepId }) => handleOpenStep(deviceId, stepId)}
            />
            <CheckoutSummary install={install} onOpenStep={handleOpenStep} />
          </View>
        }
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
