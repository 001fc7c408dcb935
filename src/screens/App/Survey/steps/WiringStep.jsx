import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import SectionTitle from '@components/atoms/SectionTitle';
import { findWiringWarnings, getUsualWiring } from '@domain/wiring';
import { useStyles } from '@hooks/useStyles';

import ProblemNotice from './ProblemNotice';
import WarningNotices from './WarningNotices';
import WireColorSheet from './WireColorSheet';
import WireRow from './WireRow';
import {
  fillUsualWiring,
  getTerminalColor,
  partitionTerminals,
  setTerminalColor,
} from './wiringPairs';
import { createStyles } from './WiringStep.styles';

const WiringStep = ({ target, step, form, isEditable }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const [openTerminal, setOpenTerminal] = useState(null);
  const pairs = form.value ?? [];
  const { listedTerminals, spareTerminals } = partitionTerminals(step, pairs);
  const canFillUsual = isEditable && form.status !== 'valid' && getUsualWiring(step).length > 0;

  const handleColorChange = (color) => {
    form.changeValue(setTerminalColor(step, pairs, openTerminal.id, color));
    setOpenTerminal(null);
  };

  return (
    <>
      {listedTerminals.length > 0 && (
        <Card isDivided>
          {listedTerminals.map((terminal) => (
            <WireRow
              key={terminal.id}
              terminal={terminal}
              color={getTerminalColor(pairs, terminal.id)}
              onPress={isEditable ? () => setOpenTerminal(terminal) : undefined}
            />
          ))}
        </Card>
      )}
      {canFillUsual && (
        <Button
          variant="tonal"
          icon={faWandMagicSparkles}
          label={t('wiring.usual')}
          onPress={() => form.changeValue(fillUsualWiring(step, pairs))}
        />
      )}
      <ProblemNotice form={form} />
      <WarningNotices target={target} warnings={findWiringWarnings(step, pairs)} />
      {isEditable && spareTerminals.length > 0 && (
        <>
          <SectionTitle>{t('wiring.addTerminal')}</SectionTitle>
          <View style={styles.spareTerminals}>
            {spareTerminals.map((terminal) => (
              <Button
                key={terminal.id}
                variant="tonal"
                label={terminal.id}
                aria-label={t('wiring.addLabel', { replace: terminal })}
                onPress={() => setOpenTerminal(terminal)}
                style={styles.spareTerminal}
              />
            ))}
          </View>
        </>
      )}
      {isEditable && openTerminal && (
        <WireColorSheet
          target={target}
          terminal={openTerminal}
          color={getTerminalColor(pairs, openTerminal.id)}
          onChange={handleColorChange}
          onClose={() => setOpenTerminal(null)}
        />
      )}
    </>
  );
};

export default WiringStep;
