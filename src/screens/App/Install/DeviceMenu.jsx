import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import ListRow from '@components/molecules/ListRow';
import BottomSheet from '@components/organisms/BottomSheet';
import { useAction } from '@hooks/useAction';
import { EXCEPTION_APPEARANCE } from '@screens/App/Incidents/appearance';
import { selectDeviceEvaluation, selectIsIncidentEditable } from '@store/selectors';
import { deleteDevice } from '@store/thunks';

import RenameDeviceSheet from './RenameDeviceSheet';

/** A device's actions. Delete is offered only for a device that the technician added. */
const DeviceMenu = ({ installId, device, canChangeDevice, onClose }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const navigation = useNavigation();
  const [action, setAction] = useState(null);
  const deviceId = device.id;
  const canLeaveOut = useSelector(
    (state) =>
      selectIsIncidentEditable(state, installId, { kind: 'not_installed', deviceId }) &&
      !selectDeviceEvaluation(state, installId, deviceId)?.notInstalled,
  );

  const handleDelete = () => {
    onClose();
    runAction(deleteDevice({ installId, deviceId: device.id }));
  };

  const openIncidentForm = (kind) => {
    onClose();
    navigation.navigate('Incident', { installId, deviceId, kind });
  };

  if (action === 'rename') {
    return <RenameDeviceSheet installId={installId} device={device} onClose={onClose} />;
  }
  if (action === 'delete') {
    return (
      <ConfirmDialog
        isVisible
        isDestructive
        title={t('deleteDevice.title', { device: device.label })}
        message={
          device.commissionState === 'commissioned'
            ? t('deleteDevice.commissionedMessage')
            : t('deleteDevice.message')
        }
        confirmLabel={t('common:delete')}
        onConfirm={handleDelete}
        onCancel={onClose}
      />
    );
  }
  return (
    <BottomSheet isVisible title={device.label} onClose={onClose}>
      <Card isDivided>
        {canChangeDevice && (
          <ListRow
            title={t('rename.title')}
            leading={<IconTile icon={faPen} />}
            onPress={() => setAction('rename')}
          />
        )}
        {['finding', ...(canLeaveOut ? ['not_installed'] : [])].map((kind) => (
          <ListRow
            key={kind}
            title={t(`incidents:${kind}.title`)}
            leading={<IconTile {...EXCEPTION_APPEARANCE[kind]} />}
            onPress={() => openIncidentForm(kind)}
          />
        ))}
        {canChangeDevice && device.origin === 'technician' && (
          <ListRow
            title={t('deleteDevice.action')}
            titleColor="error"
            leading={<IconTile icon={faTrashCan} tone="error" />}
            onPress={() => setAction('delete')}
          />
        )}
      </Card>
    </BottomSheet>
  );
};

export default DeviceMenu;
