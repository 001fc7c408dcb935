import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import { selectIsIncidentEditable } from '@store/selectors';

/**
 * Opens the form of a new incident on a device. Renders nothing while that is not allowed.
 * `leaveStep` is from `useUnsavedGuard`, on a page that the incident would replace.
 */
const IncidentButton = ({
  installId,
  deviceId,
  kind,
  leaveStep = (navigate) => navigate(),
  style,
}) => {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const isAllowed = useSelector((state) =>
    selectIsIncidentEditable(state, installId, { kind, deviceId }),
  );
  if (!isAllowed) return null;

  const openForm = () => navigation.navigate('Incident', { installId, deviceId, kind });

  return (
    <Button
      variant="text"
      label={t(`${kind}.title`)}
      onPress={() => leaveStep(openForm)}
      style={style}
    />
  );
};

export default IncidentButton;
