import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';

import Icon from '@components/atoms/Icon';
import IconButton from '@components/atoms/IconButton';
import TextField from '@components/molecules/TextField';
import { LIMITS } from '@domain/limits';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './GuideScreen.styles';

const GuideSearchField = ({ value, onChangeText, autoFocus }) => {
  const { t } = useTranslation('guide');
  const styles = useStyles(createStyles);
  const clearButton = (
    <IconButton
      icon={faXmark}
      size={16}
      label={t('clearSearch')}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      label={t('search')}
      isLabelHidden
      placeholder={t('searchPlaceholder')}
      value={value}
      onChangeText={onChangeText}
      maxLength={LIMITS.questionLength}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={faMagnifyingGlass} color="textMuted" />}
      trailing={value ? clearButton : null}
      style={styles.searchField}
      inputStyle={styles.searchInput}
    />
  );
};

export default GuideSearchField;
