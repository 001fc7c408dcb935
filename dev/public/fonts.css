/* `npm run dev` and the preview build copy these files from @fontsource/roboto. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('/fonts/roboto-latin-400-normal.woff2');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('/fonts/roboto-latin-500-normal.woff2');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: url('/fonts/roboto-latin-600-normal.woff2');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('/fonts/roboto-latin-700-normal.woff2');
}
