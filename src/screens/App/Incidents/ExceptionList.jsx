import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import SectionTitle from '@components/atoms/SectionTitle';
import ListRow from '@components/molecules/ListRow';
import { getOptionLabel } from '@domain/step-text';
import { COMMISSION_STEP_ID } from '@domain/steps';
import { selectAttachments } from '@store/selectors';
import { describeIncidentReason } from '@utils/incidentText';

import { EXCEPTION_APPEARANCE } from './appearance';

/** Compared by content, because every evaluation rebuilds all the exceptions. */
const ExceptionRow = memo(function ExceptionRow({ installId, exception }) {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const { type, device, step, incident, serial } = exception;
  const answer = step && getOptionLabel(step, exception.answer);
  const photoCount = useSelector((state) =>
    incident ? selectAttachments(state, installId, incident.id).length : 0,
  );
  const isAnswerInTitle = type === 'finding' && step !== null;
  const details = [
    step && (isAnswerInTitle ? step.label : `${step.label}: ${answer}`),
    serial && `${incident.previousSerial} → ${serial}`,
    incident && describeIncidentReason(t, incident),
    incident?.note,
    photoCount > 0 && t('survey:summary.photos', { count: photoCount }),
  ];

  const openException = () => {
    const params = { installId, deviceId: device?.id };
    if (type === 'finding' && !step) {
      navigation.navigate('Incident', { ...params, kind: type, incidentId: incident.id });
    } else {
      navigation.navigate('Survey', { ...params, stepId: step?.id ?? COMMISSION_STEP_ID });
    }
  };

  return (
    <ListRow
      title={`${device?.label ?? t('site')} · ${isAnswerInTitle ? answer : t(`${type}.state`)}`}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile {...EXCEPTION_APPEARANCE[type]} />}
      onPress={openException}
    />
  );
}, isDeepEqual);

/** Lists exceptions, each of which opens the page that records it. Renders nothing without any. */
const ExceptionList = ({ installId, title, exceptions }) => {
  if (exceptions.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card isDivided>
        {exceptions.map((exception) => (
          <ExceptionRow key={exception.key} installId={installId} exception={exception} />
        ))}
      </Card>
    </>
  );
};

export default ExceptionList;
