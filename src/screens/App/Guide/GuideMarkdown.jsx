import { memo, useMemo } from 'react';
import { Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { useTheme } from '@context/ThemeContext';
import { createMarkdownParser, markdownParser } from '@domain/markdown';

import GuideImage from './GuideImage';
import { createMarkdownStyles } from './GuideMarkdown.styles';
import { useGuideNavigation } from './useGuideNavigation';

const SECTION_LINK_PREFIX = '#';

// A table cell holds inline Markdown: a cell of "-" or "> 10 V" is text, not a list or a quote.
const inlineParser = createMarkdownParser().disable(['blockquote', 'heading', 'hr', 'list']);

const SectionLink = ({ sectionId, style, children }) => {
  const { openSection } = useGuideNavigation();
  return (
    <Text role="link" style={style} onPress={() => openSection(sectionId)}>
      {children}
    </Text>
  );
};

/** Renders a link to a guide section as a link, and any other as plain text. */
const RULES = {
  link: ({ key, attributes: { href } }, children, _parents, styles) =>
    href.startsWith(SECTION_LINK_PREFIX) ? (
      <SectionLink key={key} sectionId={href.slice(SECTION_LINK_PREFIX.length)} style={styles.link}>
        {children}
      </SectionLink>
    ) : (
      <Text key={key}>{children}</Text>
    ),
  blocklink: ({ key }, children, _parents, styles) => (
    <View key={key} style={styles.image}>
      {children}
    </View>
  ),
  image: ({ key, attributes: { src, alt } }) => (
    <GuideImage key={key} imageKey={src} description={alt} />
  ),
  softbreak: ({ key }) => <Text key={key}> </Text>,
};

/** `variant` is a typography token and `color` a colour token. */
const GuideMarkdown = ({ markdown, variant = 'body', color = 'text', isInline = false }) => {
  const theme = useTheme();
  const styles = useMemo(
    () => createMarkdownStyles(theme, variant, color),
    [theme, variant, color],
  );
  return (
    <Markdown markdownit={isInline ? inlineParser : markdownParser} rules={RULES} style={styles}>
      {markdown}
    </Markdown>
  );
};

// Memoized because the library assigns new keys on each render, which remounts the images.
export default memo(GuideMarkdown);
