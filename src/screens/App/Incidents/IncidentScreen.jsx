import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import InstallGoneView from '@components/organisms/InstallGoneView';
import { useAdapters } from '@context/AdaptersContext';
import { INCIDENT_DEFAULTS } from '@domain/incidents';
import MissingDeviceView from '@screens/App/Survey/MissingDeviceView';
import {
  selectDeviceEvaluation,
  selectIncident,
  selectIncidentDraft,
  selectInstall,
} from '@store/selectors';

import IncidentForm from './IncidentForm';
import ReplacementForm from './ReplacementForm';

/**
 * Edits the incident `incidentId`, or records a new one of `kind`, on the device `deviceId` or on
 * the site. The param `reason` presets a new one's reason. A new one resumes an interrupted draft.
 */
const IncidentScreen = ({ route }) => {
  const { installId, incidentId, kind, deviceId = null, reason = null } = route.params;
  const { createId } = useAdapters();
  const store = useStore();
  const [newIncident] = useState(() => {
    const draft = selectIncidentDraft(store.getState(), { installId, kind, deviceId });
    return {
      ...(draft ?? { ...INCIDENT_DEFAULTS, id: createId(), kind, deviceId }),
      ...(reason && { reason }),
    };
  });
  const site = useSelector((state) => selectInstall(state, installId)?.site);
  const stored = useSelector((state) => selectIncident(state, installId, incidentId));
  const evaluation = useSelector((state) =>
    deviceId ? selectDeviceEvaluation(state, installId, deviceId) : null,
  );
  if (!site) return <InstallGoneView />;
  if (deviceId && !evaluation) return <MissingDeviceView />;

  const incident = stored ?? newIncident;
  if (kind === 'replacement') {
    return <ReplacementForm installId={installId} incident={incident} evaluation={evaluation} />;
  }
  return (
    <IncidentForm
      installId={installId}
      incident={incident}
      isNew={!stored}
      subject={evaluation?.device.label ?? site.name}
    />
  );
};

export default IncidentScreen;
