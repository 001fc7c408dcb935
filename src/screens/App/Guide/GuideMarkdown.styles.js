/** Returns react-native-markdown-display's styles, which it merges over its defaults. */
export function createMarkdownStyles({ colors, spacing, radius, typography }, variant, color) {
  const code = {
    ...typography.code,
    borderWidth: 0,
    borderRadius: radius.sm,
    backgroundColor: colors.neutralContainer,
  };
  const listMarker = { minWidth: spacing.lg, marginLeft: 0, fontWeight: '700' };

  return {
    body: { ...typography[variant], color: colors[color], gap: spacing.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: typography.title,
    heading2: typography.title,
    heading3: typography.subtitle,
    heading4: typography.subtitle,
    heading5: typography.subtitle,
    heading6: typography.subtitle,
    strong: { fontWeight: '700' },
    link: { color: colors.primary, fontWeight: '500' },
    blockquote: {
      gap: spacing.sm,
      marginLeft: 0,
      paddingHorizontal: 0,
      borderLeftWidth: 0,
      backgroundColor: 'transparent',
    },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    hr: { backgroundColor: colors.border },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
  };
}
