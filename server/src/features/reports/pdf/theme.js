/** The light theme's design tokens. */
export const COLORS = {
  header: '#0B3560',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C9D8EA',
  accent: '#F2A666',
  primary: '#0B4A8A',
  primaryContainer: '#E4EEF9',
  background: '#F3F5F8',
  text: '#111827',
  textMuted: '#4B5563',
  border: '#DCE1E8',
  terminal: '#1F2937',
  success: '#17693A',
  successContainer: '#E1F4E8',
  warning: '#8A4B00',
  warningContainer: '#FFF1D6',
  error: '#B3261E',
};

export const TEXT_STYLES = {
  title: { font: 'bold', size: 20, color: COLORS.text },
  heading: { font: 'bold', size: 13, color: COLORS.header },
  subheading: { font: 'bold', size: 11, color: COLORS.text },
  body: { font: 'regular', size: 10, color: COLORS.text },
  strong: { font: 'bold', size: 10, color: COLORS.text },
  muted: { font: 'regular', size: 10, color: COLORS.textMuted },
  caption: { font: 'regular', size: 8, color: COLORS.textMuted },
  identifier: { font: 'mono', size: 9, color: COLORS.text },
  missing: { font: 'bold', size: 10, color: COLORS.error },
};

/** In points. It is the same on every paper size, whose side margins differ. */
export const CONTENT_WIDTH = 516;

export const CORNER_RADIUS = 6;
