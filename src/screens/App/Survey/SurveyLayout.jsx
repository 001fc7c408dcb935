import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { COMMISSION_STEP_ID } from '@domain/steps';
import { useAndroidBack } from '@hooks/useAndroidBack';
import { useNewSerialPull } from '@hooks/useNewSerialPull';
import AssistantSheet from '@screens/App/Assistant/AssistantSheet';

import AskButton from './AskButton';
import StepListSheet from './StepListSheet';
import StepProgress from './StepProgress';
import { getPageIndex } from './surveyOrder';
import { useAutoAdvance } from './useAutoAdvance';
import { useScrollToOffset } from './useScrollToOffset';

/**
 * The header, sheets and docked buttons around a survey page. `primary` is Button props, and
 * `autoAdvance` is for `useAutoAdvance`; an open sheet suspends it.
 */
const SurveyLayout = ({
  target,
  evaluation,
  saveState = 'saved',
  onBack,
  onOpenStep,
  primary,
  dockCaption,
  autoAdvance,
  scrollOffset = null,
  children,
}) => {
  const { t } = useTranslation('survey');
  const [openSheet, setOpenSheet] = useState(null);
  // Commission is the last page, also while unanswered choices can still add steps before it.
  const pageIndex =
    target.stepId === COMMISSION_STEP_ID
      ? evaluation.totalStepCount - 1
      : getPageIndex(evaluation, target.stepId);
  const position = t('position', { number: pageIndex + 1, total: evaluation.totalStepCount });
  const scrollViewRef = useScrollToOffset(scrollOffset);
  useAndroidBack(onBack);
  useNewSerialPull(target);
  useAutoAdvance(openSheet ? null : autoAdvance);

  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <ScreenHeader
        title={evaluation.device.label}
        subtitle={`${position} · ${t(`saveState.${saveState}`)}`}
        actions={<AskButton onPress={() => setOpenSheet('assistant')} />}
      >
        <StepProgress
          evaluation={evaluation}
          pageIndex={pageIndex}
          label={`${t('stepList')}, ${position}`}
          onPress={() => setOpenSheet('steps')}
        />
      </ScreenHeader>
      <ScreenScrollView ref={scrollViewRef}>{children}</ScreenScrollView>
      <ActionDock
        caption={dockCaption}
        secondary={{ label: t('back'), onPress: onBack }}
        primary={primary}
      />
      <AssistantSheet
        isVisible={openSheet === 'assistant'}
        onOpen={() => setOpenSheet('assistant')}
        onClose={closeSheet}
        target={target}
      />
      {openSheet === 'steps' && (
        <StepListSheet
          evaluation={evaluation}
          openStepId={target.stepId}
          onOpenStep={onOpenStep}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

export default SurveyLayout;
