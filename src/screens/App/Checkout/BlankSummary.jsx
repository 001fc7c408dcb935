import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import ListRow from '@components/molecules/ListRow';
import Notice from '@components/molecules/Notice';
import { getOrderedDevices } from '@screens/App/Survey/surveyOrder';

const MAX_DEVICE_COUNT = 4;

/** The first devices that have blanks, each a link to its first one. The read-back has them all. */
const BlankSummary = ({ evaluation, isEditable, onOpenStep }) => {
  const { t } = useTranslation('checkout');
  const { blankCount } = evaluation;
  if (blankCount === 0) return null;
  const devices = getOrderedDevices(evaluation).filter((entry) => entry.blankCount > 0);
  const otherCount = devices.length - MAX_DEVICE_COUNT;

  return (
    <>
      <Notice
        tone="error"
        isAnnounced={false}
        title={t('blanks.title', { count: blankCount })}
        message={isEditable && t('blanks.message', { count: blankCount })}
      />
      <Card isDivided>
        {devices.slice(0, MAX_DEVICE_COUNT).map(({ device, steps }) => {
          const [{ step }, ...otherBlanks] = steps.filter(({ isBlank }) => isBlank);
          return (
            <ListRow
              key={device.id}
              title={`${device.label} · ${step.label}`}
              titleColor="error"
              subtitle={
                otherBlanks.length > 0 &&
                t('incidents:checkout.otherBlanks', { total: otherBlanks.length })
              }
              leading={<IconTile icon={faCircleExclamation} tone="error" />}
              onPress={() => onOpenStep(device.id, step.id)}
            />
          );
        })}
      </Card>
      {otherCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('incidents:checkout.moreBlanks', { count: otherCount })}
        </AppText>
      )}
    </>
  );
};

export default BlankSummary;
