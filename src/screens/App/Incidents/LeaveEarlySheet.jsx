import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import ListRow from '@components/molecules/ListRow';
import BottomSheet from '@components/organisms/BottomSheet';
import { INCIDENT_REASONS } from '@domain/incidents';

import { DEPARTURE_ICONS } from './appearance';

const LeaveEarlySheet = ({ installId, onClose }) => {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();

  const openForm = (reason) => {
    onClose();
    navigation.navigate('Incident', { installId, kind: 'early_departure', reason });
  };

  return (
    <BottomSheet isVisible title={t('early_departure.sheetTitle')} onClose={onClose}>
      <AppText color="textMuted">{t('early_departure.explanation')}</AppText>
      <Card isDivided>
        {INCIDENT_REASONS.early_departure.map((reason) => (
          <ListRow
            key={reason}
            title={t(`early_departure.reason.${reason}`)}
            subtitle={t(`early_departure.reasonHint.${reason}`)}
            leading={<IconTile icon={DEPARTURE_ICONS[reason]} />}
            onPress={() => openForm(reason)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
};

export default LeaveEarlySheet;
