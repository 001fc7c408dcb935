import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '@components/molecules/EmptyState';
import OfflineBanner from '@components/molecules/OfflineBanner';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import { useAction } from '@hooks/useAction';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { selectInstall, selectQuestions } from '@store/selectors';
import { refreshAll } from '@store/thunks';

import QuestionCard from './QuestionCard';
import { useNewReplyIds } from './useNewReplyIds';

/** The escalated questions of the install `installId`, or of every install without that param. */
const QuestionsScreen = ({ route }) => {
  const { t } = useTranslation('questions');
  const installId = route.params?.installId;
  const contentStyle = useScreenContentStyle();
  const runAction = useAction();
  const questions = useSelector((state) => selectQuestions(state, installId));
  const siteName = useSelector((state) => installId && selectInstall(state, installId)?.site.name);
  const newReplyIds = useNewReplyIds(questions, installId);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await runAction(refreshAll());
    setIsRefreshing(false);
  };

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={siteName} />
      <OfflineBanner />
      <FlatList
        data={questions}
        renderItem={({ item }) => (
          <QuestionCard
            question={item}
            isNew={newReplyIds.includes(item.id)}
            isSiteShown={!installId}
          />
        )}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        ListEmptyComponent={
          <EmptyState icon={faComments} title={t('empty.title')} message={t('empty.message')} />
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
};

export default QuestionsScreen;
