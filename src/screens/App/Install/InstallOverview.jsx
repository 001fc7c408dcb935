import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import EmptyState from '@components/molecules/EmptyState';
import OfflineBanner from '@components/molecules/OfflineBanner';
import PullToRefresh from '@components/molecules/PullToRefresh';
import ActionDock from '@components/organisms/ActionDock';
import ResendNotice from '@components/organisms/ResendNotice';
import ReviewStatus from '@components/organisms/ReviewStatus';
import Screen from '@components/organisms/Screen';
import SyncNotices from '@components/organisms/SyncNotices';
import { LIST_WINDOW_SIZE } from '@constants/lists';
import { listSiteExceptions } from '@domain/exceptions';
import { canChangeDevices, isInstallReturned } from '@domain/install-status';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useStyles } from '@hooks/useStyles';
import DepartureNotice from '@screens/App/Incidents/DepartureNotice';
import ExceptionList from '@screens/App/Incidents/ExceptionList';
import IncidentDraftNotices from '@screens/App/Incidents/IncidentDraftNotices';
import { findIncompleteStepId } from '@screens/App/Survey/surveyOrder';
import { useNextIncompleteStep } from '@screens/App/Survey/useNextIncompleteStep';
import { selectDeviceGroups, selectEvaluation, selectInstallDetails } from '@store/selectors';

import AddDeviceSheet from './AddDeviceSheet';
import CommissionAllButton from './CommissionAllButton';
import DeviceMenu from './DeviceMenu';
import DeviceRow from './DeviceRow';
import FlagList from './FlagList';
import GroupHeader from './GroupHeader';
import InstallHeader from './InstallHeader';
import InstallHistory from './InstallHistory';
import InstallLinks from './InstallLinks';
import { createStyles } from './InstallOverview.styles';
import { useFlaggedSteps } from './useFlaggedSteps';

const InstallOverview = ({ installId }) => {
  const { t } = useTranslation('install');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const install = useDeepSelector((state) => selectInstallDetails(state, installId));
  const groups = useDeepSelector((state) => selectDeviceGroups(state, installId, 'allDevices'));
  const siteExceptions = useDeepSelector((state) =>
    listSiteExceptions(selectEvaluation(state, installId)),
  );
  const flaggedSteps = useFlaggedSteps(installId);
  const nextIncompleteStep = useNextIncompleteStep(installId);
  const [isAddingDevice, setIsAddingDevice] = useState(false);
  const [menuDevice, setMenuDevice] = useState(null);

  const isReturned = isInstallReturned(install.status);
  const isBeforeReview = canChangeDevices(install.status);
  const canEditDevices = install.isOpen && isBeforeReview;
  const nextFix = isReturned && install.isOpen && flaggedSteps.find(({ isUpdated }) => !isUpdated);
  const nextStep = install.isOpen && nextIncompleteStep;
  const sections = groups.map(({ equipmentType, deviceIds }) => ({
    key: equipmentType,
    data: deviceIds,
  }));

  const handleOpenStep = useCallback(
    ({ deviceId, stepId }) => navigation.navigate('Survey', { installId, deviceId, stepId }),
    [navigation, installId],
  );
  const handleOpenDevice = useCallback(
    (deviceEvaluation) =>
      handleOpenStep({
        deviceId: deviceEvaluation.device.id,
        stepId: findIncompleteStepId(deviceEvaluation) ?? deviceEvaluation.steps[0].step.id,
      }),
    [handleOpenStep],
  );
  const isReadyForCheckout = install.isOpen && sections.length > 0;
  const checkoutButton = {
    label: t('checkout:title'),
    onPress: () => navigation.navigate('Checkout', { installId }),
  };

  return (
    <Screen>
      <InstallHeader install={install} />
      <OfflineBanner />
      <SectionList
        testID="device-list"
        sections={sections}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={(deviceId) => deviceId}
        renderItem={({ item, index, section }) => (
          <DeviceRow
            installId={installId}
            deviceId={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onOpen={handleOpenDevice}
            onOpenMenu={install.isOpen ? setMenuDevice : undefined}
          />
        )}
        renderSectionHeader={({ section }) => (
          <GroupHeader
            installId={installId}
            equipmentType={section.key}
            deviceIds={section.data}
            isEditable={canEditDevices}
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ResendNotice install={install} />
            <ReviewStatus install={install} />
            <SyncNotices installId={installId} />
            <DepartureNotice install={install} />
            <IncidentDraftNotices installId={installId} />
            <FlagList
              flaggedSteps={flaggedSteps}
              isReturned={isReturned}
              onOpenStep={handleOpenStep}
            />
            {!isBeforeReview && <InstallHistory installId={installId} />}
            <InstallLinks
              installId={installId}
              onAddDevice={canEditDevices ? () => setIsAddingDevice(true) : undefined}
            />
            {install.isOpen && <CommissionAllButton installId={installId} />}
            <ExceptionList
              installId={installId}
              title={t('incidents:reported')}
              exceptions={siteExceptions}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={faScrewdriverWrench}
            title={t('noDevices.title')}
            message={t('noDevices.message')}
          />
        }
        refreshControl={<PullToRefresh />}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
      />
      {nextFix || nextStep ? (
        <ActionDock
          secondary={checkoutButton}
          primary={{
            label: nextFix ? t('fixNextStep') : t('continue'),
            trailingIcon: faArrowRight,
            onPress: () =>
              handleOpenStep(
                nextFix ? nextFix.flag : { deviceId: nextStep.device.id, stepId: nextStep.stepId },
              ),
          }}
        />
      ) : (
        <ActionDock
          primary={{ ...checkoutButton, variant: isReadyForCheckout ? 'filled' : 'tonal' }}
        />
      )}
      {canEditDevices && isAddingDevice && (
        <AddDeviceSheet installId={installId} onClose={() => setIsAddingDevice(false)} />
      )}
      {install.isOpen && menuDevice && (
        <DeviceMenu
          installId={installId}
          device={menuDevice}
          canChangeDevice={canEditDevices}
          onClose={() => setMenuDevice(null)}
        />
      )}
    </Screen>
  );
};

export default memo(InstallOverview);
