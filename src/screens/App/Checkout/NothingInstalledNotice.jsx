import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { useStyles } from '@hooks/useStyles';
import { createStyles } from '@screens/App/Incidents/Incidents.styles';
import LeaveEarlySheet from '@screens/App/Incidents/LeaveEarlySheet';

/** Offers Leave early, because an install with no installed device cannot be submitted. */
const NothingInstalledNotice = ({ installId }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Notice
      tone="warning"
      title={t('checkout.nothingInstalled')}
      message={t('checkout.nothingInstalledMessage')}
    >
      <Button
        variant="outlined"
        label={t('early_departure.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.noticeAction}
      />
      {isSheetOpen && (
        <LeaveEarlySheet installId={installId} onClose={() => setIsSheetOpen(false)} />
      )}
    </Notice>
  );
};

export default NothingInstalledNotice;
