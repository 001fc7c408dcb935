import { faCommentDots } from '@fortawesome/free-solid-svg-icons/faCommentDots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '@components/atoms/Button';
import ActionDock from '@components/organisms/ActionDock';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { useStyles } from '@hooks/useStyles';
import AssistantSheet from '@screens/App/Assistant/AssistantSheet';

import StepListSheet from './StepListSheet';
import StepProgress from './StepProgress';
import { createStyles } from './SurveyLayout.styles';
import { getPageIndex } from './surveyOrder';
import { useAndroidBack } from './useAndroidBack';
import { useAutoAdvance } from './useAutoAdvance';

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
  children,
}) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const [openSheet, setOpenSheet] = useState(null);
  const pageIndex = getPageIndex(evaluation, target.stepId);
  const position = t('position', { number: pageIndex + 1, total: evaluation.totalStepCount });
  useAndroidBack(onBack);
  useAutoAdvance(openSheet ? null : autoAdvance);

  const showSheet = (sheetName) => {
    Keyboard.dismiss();
    setOpenSheet(sheetName);
  };
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <ScreenHeader
        title={evaluation.device.label}
        subtitle={`${position} · ${t(`saveState.${saveState}`)}`}
        actions={
          <Button
            variant="onHeader"
            icon={faCommentDots}
            label={t('ask')}
            onPress={() => showSheet('assistant')}
            style={styles.askButton}
          />
        }
      >
        <StepProgress
          evaluation={evaluation}
          pageIndex={pageIndex}
          label={`${t('stepList')}, ${position}`}
          onPress={() => showSheet('steps')}
        />
      </ScreenHeader>
      <ScreenScrollView>{children}</ScreenScrollView>
      <ActionDock
        caption={dockCaption}
        secondary={{ label: t('back'), onPress: onBack }}
        primary={primary}
      />
      <AssistantSheet isVisible={openSheet === 'assistant'} onClose={closeSheet} {...target} />
      <StepListSheet
        isVisible={openSheet === 'steps'}
        evaluation={evaluation}
        openStepId={target.stepId}
        onOpenStep={onOpenStep}
        onClose={closeSheet}
      />
    </Screen>
  );
};

export default SurveyLayout;
