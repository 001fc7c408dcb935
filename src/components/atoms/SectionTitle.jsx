import AppText from './AppText';

const SectionTitle = (textProps) => (
  <AppText role="heading" variant="captionStrong" color="textMuted" {...textProps} />
);

export default SectionTitle;
