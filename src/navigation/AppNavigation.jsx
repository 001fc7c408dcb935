import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch, useSelector } from 'react-redux';

import FatalErrorView from '@components/organisms/FatalErrorView';
import OverlayHost from '@components/organisms/OverlayHost';
import { useTheme } from '@context/ThemeContext';
import { useAction } from '@hooks/useAction';
import { selectSession } from '@store/selectors';
import { launchApp, logRenderError, rememberOpenStep } from '@store/thunks';

import ResumingNavigationContainer from './ResumingNavigationContainer';
import RootNavigator from './RootNavigator';
import SyncFeedback from './SyncFeedback';

/** Shows the screens once the stored session has loaded. */
const AppNavigation = ({ onReady, initialState }) => {
  const dispatch = useDispatch();
  const runAction = useAction();
  const theme = useTheme();
  const status = useSelector((state) => selectSession(state).status);
  const isLoading = status === 'loading';
  const isSignedIn = status === 'signed_in';

  useEffect(() => {
    if (!isLoading) onReady?.();
  }, [isLoading, onReady]);

  // A restart clears the stored open step, which may be what threw. The store keeps running.
  const renderCrashView = ({ resetErrorBoundary }) => {
    const handleRestart = async () => {
      if (isSignedIn) await runAction(rememberOpenStep(null));
      resetErrorBoundary();
    };
    return <FatalErrorView reason="crash" onRetry={handleRestart} />;
  };

  if (isLoading) return null;
  if (status === 'load_failed') {
    return <FatalErrorView reason="storage" onRetry={() => dispatch(launchApp())} />;
  }
  return (
    <ErrorBoundary
      fallbackRender={renderCrashView}
      onError={(error) => dispatch(logRenderError(error))}
    >
      <ResumingNavigationContainer theme={theme.navigation} initialState={initialState}>
        <OverlayHost>
          <RootNavigator isSignedIn={isSignedIn} />
        </OverlayHost>
        {isSignedIn && <SyncFeedback />}
      </ResumingNavigationContainer>
    </ErrorBoundary>
  );
};

export default AppNavigation;
