import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import ListRow from '@components/molecules/ListRow';
import BottomSheet from '@components/organisms/BottomSheet';
import { useAction } from '@hooks/useAction';
import { deleteDevice } from '@store/thunks';

import RenameDeviceSheet from './RenameDeviceSheet';

/** A device's actions. Delete is offered only for a device that the technician added. */
const DeviceMenu = ({ installId, device, onCannotInstall, onClose }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const [action, setAction] = useState(null);

  const handleDelete = () => {
    onClose();
    runAction(deleteDevice({ installId, deviceId: device.id }));
  };

  const handleCannotInstall = () => {
    onClose();
    onCannotInstall(device.id);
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
        <ListRow
          title={t('rename.title')}
          leading={<IconTile icon={faPen} />}
          onPress={() => setAction('rename')}
        />
        {device.origin === 'technician' ? (
          <ListRow
            title={t('deleteDevice.action')}
            titleColor="error"
            leading={<IconTile icon={faTrashCan} tone="error" />}
            onPress={() => setAction('delete')}
          />
        ) : (
          <ListRow
            title={t('cannotInstall')}
            leading={<IconTile icon={faBan} tone="warning" />}
            onPress={handleCannotInstall}
          />
        )}
      </Card>
    </BottomSheet>
  );
};

export default DeviceMenu;
