import { useContext } from 'react';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Icon from '@components/atoms/Icon';
import { TONE_ICONS } from '@constants/appearance';
import { FontScaleLimitContext } from '@context/FontScaleLimitContext';
import { useTheme } from '@context/ThemeContext';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useStyles } from '@hooks/useStyles';
import { TONES } from '@themes/colors';

import { createStyles } from './Notice.styles';

/** A tinted message: a bold `title`, then `message`, then any children. `action` is Button props. */
const Notice = ({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  isAnnounced = tone === 'error',
  style,
  children,
}) => {
  const { colors, typography, fontScale } = useTheme();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const lineHeight = typography.body.lineHeight * Math.min(fontScale, fontScaleLimit);
  const styles = useStyles(createStyles);
  const { color, container } = TONES[tone];
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join(' '));

  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }, style]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} color={color} />
      </View>
      <View style={styles.body}>
        <AppText color={color}>
          {title ? (
            <AppText color={color} style={styles.title}>
              {title}
            </AppText>
          ) : null}
          {title && message ? ' ' : null}
          {message}
        </AppText>
        {children}
        {action && <Button variant="outlined" style={styles.action} {...action} />}
      </View>
    </View>
  );
};

export default Notice;
