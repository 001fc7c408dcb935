import { useSelector } from 'react-redux';

import InstallGoneView from '@components/organisms/InstallGoneView';
import MissingDeviceView from '@screens/App/Survey/MissingDeviceView';
import { selectDeviceEvaluation, selectIncident, selectInstall } from '@store/selectors';

import IncidentForm from './IncidentForm';
import ReplacementForm from './ReplacementForm';

/**
 * Edits the incident `incidentId`, or records a new one of `kind`, on the device `deviceId` or on
 * the site. The param `reason` presets a new one's reason. Either resumes an interrupted draft.
 */
const IncidentScreen = ({ route }) => {
  const { installId, incidentId, kind, deviceId = null, reason } = route.params;
  const site = useSelector((state) => selectInstall(state, installId)?.site);
  const stored = useSelector((state) => selectIncident(state, installId, incidentId));
  const evaluation = useSelector((state) =>
    deviceId ? selectDeviceEvaluation(state, installId, deviceId) : null,
  );
  if (!site) return <InstallGoneView />;
  if (deviceId && !evaluation) return <MissingDeviceView />;

  const target = { installId, kind, deviceId };
  if (kind === 'replacement') return <ReplacementForm target={target} evaluation={evaluation} />;
  return (
    <IncidentForm
      target={target}
      stored={stored}
      presetReason={reason}
      subject={evaluation?.device.label ?? site.name}
    />
  );
};

export default IncidentScreen;
