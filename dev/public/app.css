@import url('/fonts.css');

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
#splash {
  position: fixed;
  inset: 0;
  background: #0b3560;
}

/* A phone draws no focus ring inside a text field. */
input,
textarea {
  outline: none;
}
/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}
* {
  scrollbar-width: none;
}

/*
 * A desktop browser has no safe-area insets. These rules supply a phone's to the element that
 * measures env(safe-area-inset-*): a status bar alone on a short screen, and a home bar too on a
 * tall one.
 */
[style*='safe-area-inset-top'] {
  padding-top: 20px !important;
}
@media (min-height: 700px) {
  [style*='safe-area-inset-top'] {
    padding-top: 47px !important;
    padding-bottom: 34px !important;
  }
}
