import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import StatusChip from '@components/atoms/StatusChip';
import BottomSheet from '@components/organisms/BottomSheet';
import { EQUIPMENT_ICONS } from '@constants/appearance';
import { useStepContext } from '@hooks/useStepContext';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './AssistantSheet.styles';
import AssistantIntro from './AssistantIntro';
import ExchangeView from './ExchangeView';
import QuestionComposer from './QuestionComposer';
import { useConversation } from './useConversation';

/** The assistant for the step `target`. The conversation and any unsent text last until unmount. */
const AssistantSheet = ({ isVisible, onClose, target }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const stepContext = useStepContext(target);
  const { exchanges, askQuestion, retryExchange, escalateExchange } = useConversation(
    target,
    stepContext?.step?.guideSectionId,
  );
  const [draft, setDraft] = useState('');
  const scrollViewRef = useRef(null);

  const leaveSheet = (routeName, params) => {
    onClose();
    navigation.navigate(routeName, params);
  };
  const handleOpenCitation = (citation) => leaveSheet('GuideSection', { ...target, ...citation });
  const handleOpenQuestions = () => leaveSheet('Questions', { installId: target.installId });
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
        <QuestionComposer
          initialText={draft}
          placeholder={exchanges.length > 0 ? t('followUpPlaceholder') : t('placeholder')}
          onDraftChange={setDraft}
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
      {exchanges.length === 0 && (
        <AssistantIntro
          step={stepContext?.step}
          onAsk={askQuestion}
          onOpenCitation={handleOpenCitation}
        />
      )}
      {exchanges.map((exchange) => (
        <ExchangeView
          key={exchange.questionId}
          exchange={exchange}
          onLayout={exchange === exchanges.at(-1) ? handleLastExchangeLayout : undefined}
          installId={target.installId}
          onRetry={() => retryExchange(exchange)}
          onEscalate={() => escalateExchange(exchange)}
          onOpenCitation={handleOpenCitation}
          onOpenQuestions={handleOpenQuestions}
        />
      ))}
    </BottomSheet>
  );
};

export default AssistantSheet;
