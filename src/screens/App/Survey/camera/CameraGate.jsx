import Screen from '@components/organisms/Screen';

import CameraPermissionView from './CameraPermissionView';
import { useCameraPermission } from './useCameraPermission';

/** Renders its children once the camera permission is granted, and asks for it until then. */
const CameraGate = ({ children, ...permissionViewProps }) => {
  const { permission, requestPermission } = useCameraPermission();
  if (permission === null) return <Screen background="viewfinder" />;
  if (permission === 'granted') return children;
  return (
    <CameraPermissionView
      permission={permission}
      onRequest={requestPermission}
      {...permissionViewProps}
    />
  );
};

export default CameraGate;
