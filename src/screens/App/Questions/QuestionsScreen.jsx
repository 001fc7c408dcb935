import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '@components/molecules/EmptyState';
import OfflineBanner from '@components/molecules/OfflineBanner';
import PullToRefresh from '@components/molecules/PullToRefresh';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import { usePullOnMount } from '@hooks/usePullOnMount';
import { useScreenContentStyle } from '@hooks/useScreenContentStyle';
import { selectInstall, selectQuestions } from '@store/selectors';

import QuestionCard from './QuestionCard';

/** The escalated questions of the install `installId`, or of every install without that param. */
const QuestionsScreen = ({ route }) => {
  const { t } = useTranslation('questions');
  const installId = route.params?.installId;
  const contentStyle = useScreenContentStyle();
  const questions = useSelector((state) => selectQuestions(state, installId));
  const siteName = useSelector((state) => installId && selectInstall(state, installId)?.site.name);
  const isReassigned = useSelector((state) => selectInstall(state, installId)?.isReassigned);
  const emptyKey = isReassigned ? 'reassigned' : 'empty';
  usePullOnMount();

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={siteName} />
      <OfflineBanner />
      <FlatList
        data={questions}
        renderItem={({ item }) => <QuestionCard question={item} isSiteShown={!installId} />}
        refreshControl={<PullToRefresh />}
        ListEmptyComponent={
          <EmptyState
            icon={faComments}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
};

export default QuestionsScreen;
