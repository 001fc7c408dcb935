import { faCommentDots } from '@fortawesome/free-solid-svg-icons/faCommentDots';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Button from '@components/atoms/Button';
import IconButton from '@components/atoms/IconButton';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './AskButton.styles';

/** Below this width, at the default font size, the label would cut off the header's save state. */
const MIN_WIDTH_FOR_LABEL = 360;

const AskButton = ({ onPress }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = { icon: faCommentDots, label: t('ask'), onPress, style: styles.button };

  return width / fontScale < MIN_WIDTH_FOR_LABEL ? (
    <IconButton color="onHeader" {...buttonProps} />
  ) : (
    <Button variant="onHeader" {...buttonProps} />
  );
};

export default AskButton;
