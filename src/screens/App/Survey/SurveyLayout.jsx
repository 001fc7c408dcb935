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

import StepProgress from './StepProgress';
import { createStyles } from './SurveyLayout.styles';
import { getPageIndex } from './surveyOrder';
import { useAndroidBack } from './useAndroidBack';

/** The header, assistant and docked buttons around a survey page. `primary` is Button props. */
const SurveyLayout = ({ target, evaluation, saveState = 'saved', onBack, primary, children }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const [isAssistantVisible, setIsAssistantVisible] = useState(false);
  const pageIndex = getPageIndex(evaluation, target.stepId);
  const position = t('position', { number: pageIndex + 1, total: evaluation.totalStepCount });
  useAndroidBack(onBack);

  const handleAsk = () => {
    Keyboard.dismiss();
    setIsAssistantVisible(true);
  };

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
            onPress={handleAsk}
            style={styles.askButton}
          />
        }
      >
        <StepProgress evaluation={evaluation} pageIndex={pageIndex} label={position} />
      </ScreenHeader>
      <ScreenScrollView>{children}</ScreenScrollView>
      <ActionDock secondary={{ label: t('back'), onPress: onBack }} primary={primary} />
      <AssistantSheet
        isVisible={isAssistantVisible}
        onClose={() => setIsAssistantVisible(false)}
        {...target}
      />
    </Screen>
  );
};

export default SurveyLayout;
