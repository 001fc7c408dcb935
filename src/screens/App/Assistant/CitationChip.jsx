import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './AssistantSheet.styles';

const CitationChip = ({ title, onPress }) => {
  const { t } = useTranslation('assistant');
  const styles = useStyles(createStyles);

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
