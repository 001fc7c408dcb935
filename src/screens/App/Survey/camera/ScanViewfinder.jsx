import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Notice from '@components/molecules/Notice';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './ScanView.styles';
import { useBarcodeScan } from './useBarcodeScan';
import Viewfinder from './Viewfinder';

/**
 * A viewfinder that reads the identifier of `step` from a barcode in its frame. `saveIdentifier`
 * is as in `useBarcodeScan`, and `successNotice` is Notice props. Other props go to the Viewfinder.
 */
const ScanViewfinder = ({ step, saveIdentifier, successNotice, ...viewfinderProps }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const scan = useBarcodeScan(step, saveIdentifier);
  const candidateNotice = scan.candidate && {
    isAnnounced: true,
    tone: 'primary',
    title: t('camera.checkCandidate', { identifier: scan.candidate }),
    action: { label: t('camera.useCandidate'), onPress: scan.confirmCandidate },
  };
  const errorNotice = scan.errorMessage && { tone: 'error', message: scan.errorMessage };
  const notice = candidateNotice || errorNotice || successNotice;

  return (
    <Viewfinder
      previewProps={{ onBarcode: scan.handleBarcode }}
      overlay={
        <>
          <View
            testID="scan-frame"
            onLayout={scan.handleFrameLayout}
            style={[styles.frame, scan.isPaused && styles.pausedFrame]}
          />
          {notice && <Notice tone="success" {...notice} style={styles.notice} />}
        </>
      }
      {...viewfinderProps}
    />
  );
};

export default ScanViewfinder;
