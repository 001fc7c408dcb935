import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@components/atoms/Card';
import IconButton from '@components/atoms/IconButton';
import IconTile from '@components/atoms/IconTile';
import ListRow from '@components/molecules/ListRow';
import BottomSheet from '@components/organisms/BottomSheet';

import { EXCEPTION_APPEARANCE } from './appearance';
import LeaveEarlySheet from './LeaveEarlySheet';

/** A header's menu of what can go wrong with the visit. Renders nothing for a read-only install. */
const SiteMenuButton = ({ install }) => {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  if (!install.isOpen) return null;

  const reportFinding = () => {
    closeSheet();
    navigation.navigate('Incident', { installId: install.id, kind: 'finding' });
  };

  return (
    <>
      <IconButton
        icon={faEllipsisVertical}
        label={t('menu')}
        color="onHeader"
        onPress={() => setOpenSheet('menu')}
      />
      <BottomSheet isVisible={openSheet === 'menu'} title={install.site.name} onClose={closeSheet}>
        <Card isDivided>
          <ListRow
            title={t('finding.siteAction')}
            leading={<IconTile {...EXCEPTION_APPEARANCE.finding} />}
            onPress={reportFinding}
          />
          <ListRow
            title={t('early_departure.title')}
            leading={<IconTile icon={faDoorOpen} />}
            onPress={() => setOpenSheet('leaveEarly')}
          />
        </Card>
      </BottomSheet>
      {openSheet === 'leaveEarly' && (
        <LeaveEarlySheet installId={install.id} onClose={closeSheet} />
      )}
    </>
  );
};

export default SiteMenuButton;
