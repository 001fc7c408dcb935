import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import InstallGoneView from '@components/organisms/InstallGoneView';
import { useAction } from '@hooks/useAction';
import { useNewSerialPull } from '@hooks/useNewSerialPull';
import { selectInstall, selectIsOnline } from '@store/selectors';
import { downloadInstall, requestInstallDownload } from '@store/thunks';

import InstallDownloadView from './InstallDownloadView';
import InstallOverview from './InstallOverview';

const InstallScreen = ({ route }) => {
  const { installId } = route.params;
  const dispatch = useDispatch();
  const runAction = useAction();
  const install = useSelector((state) => selectInstall(state, installId));
  const isOnline = useSelector(selectIsOnline);
  useNewSerialPull({ installId });

  useEffect(() => {
    // The failure is kept in `install.download`, and an earlier copy stays usable.
    if (isOnline) dispatch(downloadInstall({ installId })).catch(() => {});
  }, [dispatch, installId, isOnline]);

  const isWaitingForConnection = !isOnline && install?.offlineReady === false;
  useEffect(() => {
    if (isWaitingForConnection) runAction(requestInstallDownload({ installId }));
  }, [runAction, installId, isWaitingForConnection]);

  if (!install) return <InstallGoneView />;
  if (!install.offlineReady) return <InstallDownloadView install={install} isOnline={isOnline} />;
  return <InstallOverview installId={installId} />;
};

export default InstallScreen;
