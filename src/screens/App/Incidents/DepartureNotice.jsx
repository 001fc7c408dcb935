import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { selectEarlyDeparture } from '@store/selectors';
import { resumeVisit } from '@store/thunks';

import { DEPARTURE_ICONS } from './appearance';

/** Says why the technician left early, until they resume. */
const DepartureNotice = ({ install }) => {
  const { t } = useTranslation('incidents');
  const runAction = useAction();
  const departure = useSelector((state) => selectEarlyDeparture(state, install.id));
  if (!departure || !install.isOpen) return null;
  const { reason, note } = departure;

  return (
    <Notice
      tone="warning"
      icon={DEPARTURE_ICONS[reason]}
      title={`${t(`early_departure.summary.${reason}`)}.`}
      message={note}
      action={{
        label: t('early_departure.resume'),
        onPress: () => runAction(resumeVisit({ installId: install.id })),
      }}
    />
  );
};

export default DepartureNotice;
