/* build/subsetFonts.mts writes the files under dist/fonts. */
@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('../dist/fonts/icons.woff2');
}

@font-face {
  font-family: 'Inter Variable';
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+2122, U+2212;
}

@font-face {
  font-family: 'Inter Variable';
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2');
  unicode-range: U+0400-045F, U+2116;
}

@font-face {
  font-family: 'Inter Variable';
  font-weight: 100 900;
  font-display: swap;
  src: url('../dist/fonts/inter-mongolian.woff2');
  unicode-range: U+04AE-04AF, U+04E8-04E9;
}

@font-face {
  font-family: 'Inter Variable';
  font-weight: 100 900;
  font-display: swap;
  src: url('../dist/fonts/inter-tugrik.woff2');
  unicode-range: U+20AE;
}

/* Screens scroll inside a root of the viewport's height, as on the phone. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #f2f2f6;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* At 400% zoom, the header, a footer and the tab bar would leave no height for the content. */
@media (max-height: 280px) {
  body {
    overflow-y: auto;
  }

  #root {
    min-height: 460px;
  }
}

/* The launch screen, until React renders. */
#root:empty {
  background: url('/logo.svg') center / 72px no-repeat;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #000;
  }
}
