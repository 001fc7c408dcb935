:root {
  color-scheme: light dark;
  --header: light-dark(#0b3560, #101c2b);
  --on-header: #ffffff;
  --on-header-muted: #c9d8ea;
  --on-header-container: rgb(255 255 255 / 12%);
  --accent: #f2a666;
  --on-accent: #2b1600;
  --primary: light-dark(#0b4a8a, #8dbef2);
  --on-primary: light-dark(#ffffff, #06213d);
  --primary-container: light-dark(#e4eef9, #1b3149);
  --background: light-dark(#f3f5f8, #0d1218);
  --surface: light-dark(#ffffff, #181f29);
  --text: light-dark(#111827, #f1f4f8);
  --text-muted: light-dark(#4b5563, #a9b4c2);
  --border: light-dark(#dce1e8, #2b3542);
  --input-border: light-dark(#848e9c, #6b7888);
  --neutral-container: light-dark(#e9ecf1, #252e3a);
  --success: light-dark(#17693a, #7bd69c);
  --success-container: light-dark(#e1f4e8, #14301f);
  --warning: light-dark(#8a4b00, #f5c268);
  --warning-container: light-dark(#fff1d6, #382a0e);
  --error: light-dark(#b3261e, #ff9d94);
  --error-container: light-dark(#fdebe9, #3e1a18);
  --terminal: light-dark(#1f2937, #3a4657);
  --radius: 12px;
  --radius-small: 8px;
  --font: -apple-system, BlinkMacSystemFont, 'Segoe UI', 'Roboto Variable', sans-serif;
  --font-mono: ui-monospace, SFMono-Regular, Menlo, Consolas, 'Noto Sans Mono', monospace;
}

/* The app's sign-in page follows the theme that is chosen in the app. */
:root[data-theme='light'] {
  color-scheme: light;
}
:root[data-theme='dark'] {
  color-scheme: dark;
}

/* A tone gives a chip, a tile or a notice its pair of colours. */
.tone-neutral {
  --tone: var(--text-muted);
  --tone-container: var(--neutral-container);
}
.tone-primary,
.notice-info {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}
.tone-success,
.notice-success {
  --tone: var(--success);
  --tone-container: var(--success-container);
}
.tone-warning,
.notice-warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.tone-error,
.notice-error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}
