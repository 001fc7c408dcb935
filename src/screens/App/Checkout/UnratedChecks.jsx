import { useTranslation } from 'react-i18next';

import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import SectionTitle from '@components/atoms/SectionTitle';
import ListRow from '@components/molecules/ListRow';
import { getOptionLabel } from '@domain/step-text';
import { EXCEPTION_APPEARANCE } from '@screens/App/Incidents/appearance';

/** Lists, by device, the answers to checks whose template does not say which answers pass. */
const UnratedChecks = ({ checks, onOpenStep }) => {
  const { t } = useTranslation('incidents');
  if (checks.length === 0) return null;
  const devices = [...new Set(checks.map(({ device }) => device))];

  return (
    <>
      <SectionTitle>{t('checkout.checkAnswers')}</SectionTitle>
      <Card isDivided>
        {devices.map((device) => {
          const deviceChecks = checks.filter((check) => check.device === device);
          return (
            <ListRow
              key={device.id}
              title={device.label}
              subtitle={deviceChecks
                .map(({ step, answer }) => `${step.label}: ${getOptionLabel(step, answer)}`)
                .join('\n')}
              leading={<IconTile {...EXCEPTION_APPEARANCE.unrated} />}
              onPress={() => onOpenStep(device.id, deviceChecks[0].step.id)}
            />
          );
        })}
      </Card>
    </>
  );
};

export default UnratedChecks;
