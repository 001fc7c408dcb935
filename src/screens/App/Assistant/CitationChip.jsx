import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { selectGuideSection } from '@store/selectors';

import { createStyles } from './AssistantSheet.styles';

const CitationChip = ({ sectionId, onPress }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);
  const sectionTitle = useSelector((state) => selectGuideSection(state, sectionId)?.title);
  const title = sectionTitle ?? t('guide:title');

  return (
    <Touchable aria-label={t('openCitation', { title })} onPress={onPress} style={styles.citation}>
      <Icon icon={faBookOpen} color="primary" />
      <AppText variant="bodyStrong" color="primary" style={styles.citationTitle}>
        {title}
      </AppText>
      <Icon icon={faChevronRight} color="primary" size={14} />
    </Touchable>
  );
};

export default CitationChip;
