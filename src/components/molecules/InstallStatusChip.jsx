import { useTranslation } from 'react-i18next';

import StatusChip from '@components/atoms/StatusChip';
import { INSTALL_STATUS_APPEARANCE } from '@constants/appearance';

const InstallStatusChip = ({ status, isMuted = false }) => {
  const { t } = useTranslation('common');
  const { icon, tone } = INSTALL_STATUS_APPEARANCE[status];
  return (
    <StatusChip
      icon={icon}
      tone={isMuted ? 'neutral' : tone}
      label={t(`installStatus.${status}`)}
    />
  );
};

export default InstallStatusChip;
