import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import Touchable from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './ListRow.styles';

/** A row in a card or sheet. With `onPress` it is a button, and `trailing` defaults to a chevron. */
const ListRow = ({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'textMuted',
  leading,
  onPress,
  trailing = onPress && <Icon icon={faChevronRight} color="textMuted" size={14} />,
  style,
  children,
  ...containerProps
}) => {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.body}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </Container>
  );
};

export default ListRow;
