import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import StatusChip from '@components/atoms/StatusChip';
import { getConnection } from '@domain/check-ins';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';
import { useTemperatureUnit } from '@hooks/useTemperatureUnit';
import GuideLink from '@screens/App/Survey/GuideLink';
import { selectGuide } from '@store/selectors';

import { CONNECTION_APPEARANCE } from './appearance';
import { createStyles } from './ConnectionCard.styles';
import { formatFigures } from './figures';
import { findTroubleshootingSectionId } from './troubleshooting';
import { useCheckInAge } from './useCheckInAge';
import { useCheckIns } from './useCheckIns';

const Figures = ({ reading, isCurrent, stepEvaluations }) => {
  const { t } = useTranslation('checkIns');
  const styles = useStyles(createStyles);
  const preferredUnit = useTemperatureUnit();
  const { readingText, setpoints } = formatFigures(reading, stepEvaluations, preferredUnit);
  const readingLabel = isCurrent ? t('readingNow') : t('lastReading');

  return (
    <View style={styles.figures}>
      {[{ id: 'reading', label: readingLabel, text: readingText }, ...setpoints].map((figure) => (
        <View key={figure.id} accessible style={styles.figure}>
          <AppText variant="headline">{figure.text}</AppText>
          <AppText variant="caption" color="textMuted">
            {figure.label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const ConnectionDetails = ({ target, evaluation, checkIns, connection: { state, checkIn } }) => {
  const { t } = useTranslation('checkIns');
  const styles = useStyles(createStyles);
  const guide = useSelector(selectGuide);
  const { formatAge, staleText } = useCheckInAge(checkIns);
  const shownState = state === 'online' && staleText ? 'was_online' : state;
  const stateLabel = t(`state.${shownState}`);
  const reading = checkIn?.readings[0];
  useAnnouncement(stateLabel);

  return (
    <Card isPadded style={styles.card} testID="connection-card">
      <View style={styles.header}>
        <StatusChip label={stateLabel} {...CONNECTION_APPEARANCE[shownState]} />
        {checkIn && (
          <AppText variant="caption" color="textMuted">
            {t('heard', { age: formatAge(checkIn.heardAt) })}
          </AppText>
        )}
      </View>
      {reading && (
        <Figures
          reading={reading}
          isCurrent={shownState === 'online'}
          stepEvaluations={evaluation.steps}
        />
      )}
      {state !== 'online' && (
        <View>
          <AppText color="textMuted">{t(`advice.${state}`)}</AppText>
          <GuideLink
            target={target}
            sectionId={findTroubleshootingSectionId(evaluation.steps, guide)}
          />
        </View>
      )}
      {staleText && (
        <AppText variant="caption" color="textMuted">
          {staleText}
        </AppText>
      )}
    </Card>
  );
};

/** Shows whether the maker's platform hears a commissioned device. Renders nothing without a platform. */
const ConnectionCard = ({ target, evaluation }) => {
  const checkIns = useCheckIns(target.installId);
  const connection = getConnection(checkIns, evaluation.device);
  if (!connection) return null;
  return (
    <ConnectionDetails
      target={target}
      evaluation={evaluation}
      checkIns={checkIns}
      connection={connection}
    />
  );
};

export default ConnectionCard;
