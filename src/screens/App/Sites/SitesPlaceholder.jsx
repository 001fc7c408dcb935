import { faArrowRotateRight } from '@fortawesome/free-solid-svg-icons/faArrowRotateRight';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import EmptyState from '@components/molecules/EmptyState';
import { useAction } from '@hooks/useAction';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { selectPullError, selectSiteListState } from '@store/selectors';
import { refreshAll } from '@store/thunks';

import SitesSkeleton from './SitesSkeleton';

const RefreshButton = ({ label }) => {
  const runAction = useAction();
  const [isBusy, setIsBusy] = useState(false);

  const handlePress = async () => {
    setIsBusy(true);
    await runAction(refreshAll());
    setIsBusy(false);
  };

  return (
    <Button
      isLarge
      variant="tonal"
      icon={faArrowRotateRight}
      label={label}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
};

/** The empty state of Sites. `unmatchedQuery` is a search query with no results. */
const SitesPlaceholder = ({ unmatchedQuery }) => {
  const { t } = useTranslation('sites');
  const listState = useSelector(selectSiteListState);
  const pullError = useSelector(selectPullError);
  const getErrorMessage = useErrorMessage();

  if (unmatchedQuery) {
    return (
      <EmptyState
        icon={faMagnifyingGlass}
        title={t('noMatch.title')}
        message={t('noMatch.message', { query: unmatchedQuery })}
      />
    );
  }
  if (listState === 'loading') return <SitesSkeleton />;
  if (listState === 'failed' || pullError) {
    return (
      <EmptyState
        icon={faTriangleExclamation}
        tone="error"
        title={t('loadFailed.title')}
        message={pullError ? getErrorMessage(pullError) : t('loadFailed.message')}
      >
        <RefreshButton label={t('common:retry')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={faStore} title={t('empty.title')} message={t('empty.message')}>
      <RefreshButton label={t('empty.action')} />
    </EmptyState>
  );
};

export default SitesPlaceholder;
