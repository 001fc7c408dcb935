import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useSelector } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { getLinkedSectionId, isWebLink } from '@domain/guide-links';
import { selectIsOnline } from '@store/selectors';
import { showToast } from '@utils/toast';

import { useGuideNavigation } from './useGuideNavigation';

const SectionLink = ({ sectionId, styles, children }) => {
  const { openSection } = useGuideNavigation();
  return (
    <Text role="link" style={styles.link} onPress={() => openSection(sectionId)}>
      {children}
    </Text>
  );
};

const WebLink = ({ url, styles, children }) => {
  const { t } = useTranslation('guide');
  const { system } = useAdapters();
  const isOnline = useSelector(selectIsOnline);

  // The link opens offline too: a device's own setup page needs only its Wi-Fi.
  const handlePress = () => {
    if (!isOnline) showToast({ tone: 'warning', message: t('webLink.offline') });
    system
      .openUrl(url)
      .catch(() => showToast({ tone: 'error', message: t('webLink.failed', { url }) }));
  };

  return (
    <Text role="link" style={styles.link} onPress={handlePress}>
      {children}
      <Text style={styles.linkNote}> {t('webLink.needsSignal')}</Text>
    </Text>
  );
};

/** A link inside the guide's text. One that is neither to a section nor to the web is plain text. */
const GuideLinkText = ({ href, ...linkProps }) => {
  const sectionId = getLinkedSectionId(href);
  if (sectionId !== null) return <SectionLink sectionId={sectionId} {...linkProps} />;
  return isWebLink(href) ? (
    <WebLink url={href} {...linkProps} />
  ) : (
    <Text>{linkProps.children}</Text>
  );
};

export default GuideLinkText;
