*,
*::before,
*::after {
  box-sizing: border-box;
}
html {
  scroll-padding-top: 24px;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.45 var(--font);
  overflow-wrap: break-word;
}
h1,
h2,
h3,
h4,
p,
ul,
ol,
dl,
dd,
figure,
blockquote {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2,
h3 {
  font-size: 1.0625rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: var(--primary);
  text-underline-offset: 3px;
}
img {
  max-width: 100%;
}
code,
.mono {
  font-family: var(--font-mono);
  font-size: 0.9375em;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}
.icon {
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentcolor;
  vertical-align: -0.125em;
}
.muted {
  color: var(--text-muted);
}
.small {
  font-size: 0.875rem;
}
.nowrap {
  white-space: nowrap;
}
.user-text {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.toned {
  color: var(--tone);
  font-weight: 500;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.skip-link:focus {
  position: fixed;
  z-index: 10;
  top: 8px;
  left: 8px;
  padding: 12px 16px;
  border-radius: var(--radius-small);
  background: var(--surface);
}
