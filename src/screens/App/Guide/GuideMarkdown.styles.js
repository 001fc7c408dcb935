/** Returns react-native-markdown-display's styles, which it merges over its defaults. */
export function createMarkdownStyles({ colors, spacing, radius, typography }, variant, color) {
  const code = {
    ...typography.code,
    borderWidth: 0,
    borderRadius: radius.sm,
    backgroundColor: colors.neutralContainer,
  };
  const listMarker = { minWidth: spacing.lg, marginLeft: 0, fontWeight: '700' };
  const listContent = { gap: spacing.sm };
  const codeBlock = { ...code, ...typography.caption };

  return {
    body: { ...typography[variant], color: colors[color], gap: spacing.sm },
    textgroup: { flexShrink: 1 },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: typography.title,
    heading2: typography.title,
    heading3: typography.subtitle,
    heading4: typography.subtitle,
    heading5: typography.subtitle,
    heading6: typography.subtitle,
    strong: { fontWeight: '700' },
    link: { color: colors.primary, fontWeight: '500' },
    linkNote: { ...typography.caption, color: colors.textMuted, textDecorationLine: 'none' },
    blockquote: {
      gap: spacing.sm,
      marginLeft: 0,
      paddingHorizontal: 0,
      borderLeftWidth: 0,
      backgroundColor: 'transparent',
    },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    bullet_list_content: listContent,
    ordered_list_content: listContent,
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    hr: { backgroundColor: colors.border },
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    // Only a table inside a list or a callout uses these. The others are GuideTableRows.
    table: { borderColor: colors.border, borderBottomWidth: 0, borderRadius: 0 },
    tr: { borderColor: colors.border },
    th: { fontWeight: '700' },
  };
}
