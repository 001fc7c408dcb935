import { useTranslation } from 'react-i18next';

import StatusChip from '@components/atoms/StatusChip';
import { INSTALL_STATUS_APPEARANCE } from '@constants/appearance';

const InstallStatusChip = ({ status }) => {
  const { t } = useTranslation('common');
  return <StatusChip {...INSTALL_STATUS_APPEARANCE[status]} label={t(`installStatus.${status}`)} />;
};

export default InstallStatusChip;
