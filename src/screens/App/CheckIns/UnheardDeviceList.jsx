import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import SectionTitle from '@components/atoms/SectionTitle';
import ListRow from '@components/molecules/ListRow';
import { listUnheardDevices } from '@domain/check-ins';
import { COMMISSION_STEP_ID } from '@domain/steps';

import { CONNECTION_APPEARANCE } from './appearance';
import { useCheckInAge } from './useCheckInAge';
import { useCheckIns } from './useCheckIns';

/** Behind a dead gateway, every device of the site is on the list. */
const COLLAPSED_ROW_COUNT = 5;

const UnheardRows = ({ checkIns, unheardDevices, isOpen, onOpenStep }) => {
  const { t } = useTranslation('checkIns');
  const { formatAge, staleText } = useCheckInAge(checkIns);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDevices = isExpanded ? unheardDevices : unheardDevices.slice(0, COLLAPSED_ROW_COUNT);
  const footnote = [isOpen && t('checkout.canSubmit'), staleText].filter(Boolean).join(' ');

  return (
    <>
      <SectionTitle>{t('checkout.title', { count: unheardDevices.length })}</SectionTitle>
      <Card isDivided testID="unheard-devices">
        {shownDevices.map(({ device, heardAt }) => (
          <ListRow
            key={device.id}
            title={device.label}
            subtitle={
              heardAt ? t('lastHeard', { age: formatAge(heardAt) }) : t('state.never_heard')
            }
            leading={<IconTile {...CONNECTION_APPEARANCE.never_heard} />}
            onPress={() => onOpenStep(device.id, COMMISSION_STEP_ID)}
          />
        ))}
        {shownDevices.length < unheardDevices.length && (
          <Button
            variant="text"
            label={t('checkout.showAll', { total: unheardDevices.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      {footnote ? (
        <AppText variant="caption" color="textMuted">
          {footnote}
        </AppText>
      ) : null}
    </>
  );
};

/** Lists the commissioned devices that the maker's platform does not hear. Renders nothing without any. */
const UnheardDeviceList = ({ install, evaluation, onOpenStep }) => {
  const checkIns = useCheckIns(install.id);
  const devices = evaluation.devices.map(({ device }) => device);
  const unheardDevices = listUnheardDevices(checkIns, devices);
  if (unheardDevices.length === 0) return null;
  return (
    <UnheardRows
      checkIns={checkIns}
      unheardDevices={unheardDevices}
      isOpen={install.isOpen}
      onOpenStep={onOpenStep}
    />
  );
};

export default UnheardDeviceList;
