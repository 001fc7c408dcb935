import { useMemo } from 'react';
import { Text, View } from 'react-native';
import Markdown, { parser, renderRules } from 'react-native-markdown-display';

import { useTheme } from '@context/ThemeContext';
import { createMarkdownParser } from '@domain/markdown';

import GuideImage from './GuideImage';
import GuideLinkText from './GuideLinkText';
import { createMarkdownStyles } from './GuideMarkdown.styles';

/** The library lays a line break out as a block, which would split the bold text or link around it. */
function inlineLineBreaks(markdownIt) {
  markdownIt.core.ruler.push('inline_line_breaks', ({ tokens }) => {
    for (const token of tokens.flatMap(({ children }) => children ?? [])) {
      if (token.type === 'hardbreak') Object.assign(token, { type: 'text', content: '\n' });
    }
  });
}

const blockParser = createMarkdownParser().use(inlineLineBreaks);

// A table cell holds inline Markdown: a cell of "-" or "> 10 V" is text, not a list or a quote.
const BLOCK_RULES = ['blockquote', 'fence', 'heading', 'hr', 'list', 'reference'];
const inlineParser = createMarkdownParser().disable(BLOCK_RULES);

const RULES = {
  // The library gives the root a new key on each render.
  body: (node, ...rest) => renderRules.body({ ...node, key: 'body' }, ...rest),
  link: ({ key, attributes: { href } }, children, _parents, styles) => (
    <GuideLinkText key={key} href={href} styles={styles}>
      {children}
    </GuideLinkText>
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
  const markdownIt = isInline ? inlineParser : blockParser;
  // Each parse assigns new keys, which would remount the images and close an enlarged one.
  const nodes = useMemo(() => parser(markdown, (tree) => tree, markdownIt), [markdown, markdownIt]);
  return (
    <Markdown markdownit={markdownIt} rules={RULES} style={styles}>
      {nodes}
    </Markdown>
  );
};

export default GuideMarkdown;
