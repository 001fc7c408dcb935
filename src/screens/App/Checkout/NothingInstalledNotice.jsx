import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@components/molecules/Notice';
import LeaveEarlySheet from '@screens/App/Incidents/LeaveEarlySheet';

/** Offers Leave early, because an install with no installed device cannot be submitted. */
const NothingInstalledNotice = ({ installId }) => {
  const { t } = useTranslation('incidents');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Notice
      tone="warning"
      title={t('checkout.nothingInstalled')}
      message={t('checkout.nothingInstalledMessage')}
      action={{ label: t('early_departure.title'), onPress: () => setIsSheetOpen(true) }}
    >
      {isSheetOpen && (
        <LeaveEarlySheet installId={installId} onClose={() => setIsSheetOpen(false)} />
      )}
    </Notice>
  );
};

export default NothingInstalledNotice;
