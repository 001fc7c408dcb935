import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import StatusChip from '@components/atoms/StatusChip';
import BottomSheet from '@components/organisms/BottomSheet';
import { EQUIPMENT_ICONS } from '@constants/appearance';
import { useAdapters } from '@context/AdaptersContext';
import { findQuestionError } from '@domain/question';
import { useStepContext } from '@hooks/useStepContext';
import { useStyles } from '@hooks/useStyles';
import MessageComposer from '@screens/App/Questions/MessageComposer';
import { useMessageDraft } from '@screens/App/Questions/useMessageDraft';
import { DRAFT_IDS } from '@store/selectors';

import { createStyles } from './AssistantSheet.styles';
import AssistantIntro from './AssistantIntro';
import ExchangeView from './ExchangeView';
import { useStepAsks } from './useStepAsks';

/** The assistant for the step `target`. An unsent question stays with its step. */
const AssistantSheet = ({ isVisible, onOpen, onClose, target }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { createId } = useAdapters();
  const stepContext = useStepContext(target);
  const { asks, waitingIds, askQuestion } = useStepAsks(target, stepContext?.device.equipmentType);
  const draft = useMessageDraft({
    installId: target.installId,
    draftId: DRAFT_IDS.question(target),
    cameraTitle: stepContext?.label,
  });
  const scrollViewRef = useRef(null);

  const leaveSheet = (routeName, params) => {
    onClose();
    navigation.navigate(routeName, params);
  };
  const reopenOnReturn = () => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      onOpen();
    });
  };
  const handleOpenSection = (params) => leaveSheet('GuideSection', { ...target, ...params });
  const handleOpenSuggestion = (params) => {
    reopenOnReturn();
    handleOpenSection(params);
  };
  const handleOpenCamera = () => {
    reopenOnReturn();
    onClose();
    draft.openCamera();
  };
  // Scrolls to the question rather than the end, so that a long answer is read from its start.
  const handleLastExchangeLayout = ({ nativeEvent: { layout } }) =>
    scrollViewRef.current?.scrollTo({ y: layout.y });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('title')}
      onClose={onClose}
      scrollViewProps={{ ref: scrollViewRef }}
      footer={
        <MessageComposer
          draft={draft}
          label={t('questionLabel')}
          sendLabel={t('send')}
          placeholder={asks.length > 0 ? t('followUpPlaceholder') : t('placeholder')}
          findError={findQuestionError}
          onOpenCamera={handleOpenCamera}
          onSubmit={askQuestion}
        />
      }
    >
      {stepContext && (
        <StatusChip
          icon={EQUIPMENT_ICONS[stepContext.device.equipmentType]}
          label={stepContext.label}
          style={styles.contextChip}
        />
      )}
      {asks.length === 0 && (
        <AssistantIntro
          step={stepContext?.step}
          onAsk={(text) => askQuestion({ id: createId(), text })}
          onOpenSection={handleOpenSection}
        />
      )}
      {asks.map((ask) => (
        <ExchangeView
          key={ask.id}
          ask={ask}
          isWaiting={waitingIds.includes(ask.id)}
          onLayout={ask === asks.at(-1) ? handleLastExchangeLayout : undefined}
          onOpenCitation={handleOpenSection}
          onOpenSuggestion={handleOpenSuggestion}
          onNavigate={leaveSheet}
        />
      ))}
    </BottomSheet>
  );
};

export default AssistantSheet;
