import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import { useAdapters } from '@context/AdaptersContext';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './CameraAccessNotice.styles';

/** Replaces a step's camera button while the permission is denied. */
const CameraAccessNotice = ({ message }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const { system } = useAdapters();

  return (
    <Card isPadded style={styles.card}>
      <IconTile icon={faCamera} tone="warning" isRound />
      <AppText role="heading" variant="subtitle" style={styles.text}>
        {t('camera.denied.title')}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      <Button
        variant="tonal"
        icon={faGear}
        label={t('camera.denied.action')}
        onPress={() => system.openSettings()}
        style={styles.button}
      />
    </Card>
  );
};

export default CameraAccessNotice;
