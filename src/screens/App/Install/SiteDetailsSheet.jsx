import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import ListRow from '@components/molecules/ListRow';
import BottomSheet from '@components/organisms/BottomSheet';
import { useAdapters } from '@context/AdaptersContext';
import { formatAddress } from '@domain/site';
import { useFormatters } from '@hooks/useFormatters';
import { showToast } from '@utils/toast';

import InstallHistory from './InstallHistory';

const SiteDetailsSheet = ({ install, onClose }) => {
  const { t } = useTranslation('install');
  const { system } = useAdapters();
  const { formatDate } = useFormatters();
  const { name, contactName, contactPhone, accessNotes } = install.site;

  const address = formatAddress(install.site);

  const handleOpenMaps = () =>
    system
      .openMaps(address)
      .catch(() => showToast({ tone: 'error', message: t('sites:maps.failed', { address }) }));

  const handleCall = () =>
    system
      .openDialer(contactPhone)
      .catch(() =>
        showToast({ tone: 'error', message: t('details.callFailed', { contactPhone }) }),
      );

  return (
    <BottomSheet isVisible title={t('details.title')} onClose={onClose}>
      <Card isDivided>
        <ListRow
          title={name}
          subtitle={address}
          leading={<IconTile icon={faLocationDot} />}
          onPress={handleOpenMaps}
        >
          <AppText variant="captionStrong" color="primary">
            {t('sites:maps.open')}
          </AppText>
        </ListRow>
        <ListRow
          title={t('details.scheduled')}
          subtitle={formatDate(install.scheduledDate)}
          leading={<IconTile icon={faCalendarDay} tone="neutral" />}
        />
        {contactPhone ? (
          <ListRow
            title={t('details.call', { name: contactName || contactPhone })}
            titleColor="primary"
            subtitle={contactPhone}
            leading={<IconTile icon={faPhone} />}
            onPress={handleCall}
          />
        ) : null}
        {contactName && !contactPhone ? (
          <ListRow
            title={t('details.contact')}
            subtitle={contactName}
            leading={<IconTile icon={faUser} tone="neutral" />}
          />
        ) : null}
        {accessNotes ? (
          <ListRow
            title={t('details.access')}
            subtitle={accessNotes}
            leading={<IconTile icon={faKey} tone="neutral" />}
          />
        ) : null}
      </Card>
      <InstallHistory installId={install.id} />
    </BottomSheet>
  );
};

export default SiteDetailsSheet;
