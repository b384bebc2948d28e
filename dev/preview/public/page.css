@font-face {
  font-family: 'Barlow-Regular';
  src: url('/assets/src/assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: 'Barlow-Medium';
  src: url('/assets/src/assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('/assets/src/assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'Barlow-Bold';
  src: url('/assets/src/assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: 'BarlowSemiCondensed-SemiBold';
  src: url('/assets/src/assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}
@font-face {
  font-family: 'FontAwesome6Free-Solid';
  src: url('/assets/node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}

/* Phones draw scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/*
 * A frame has no safe area of its own. react-native-safe-area-context reads the insets from the
 * padding of a hidden element, so this gives it those of the phone that the panel draws.
 */
.framed body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

#loading {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  padding: 24px;
  color-scheme: light dark;
  color: light-dark(#10213d, #f2f8ff);
  background: linear-gradient(135deg, light-dark(#fff, #07122a), light-dark(#b1f0f7, #0b3348));
  font:
    16px/22px 'Barlow-Regular',
    sans-serif;
  text-align: center;
}
#loading h1 {
  margin: 0;
  font:
    34px 'Barlow-Bold',
    sans-serif;
}
#loading progress {
  accent-color: #ff8c00;
}
#loading.failed progress {
  display: none;
}
#loading.failed p {
  font: 13px/18px monospace;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
