@font-face {
  font-family: Outfit;
  font-weight: 400;
  src: url('../src/assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 500;
  src: url('../src/assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 600;
  src: url('../src/assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 700;
  src: url('../src/assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#eceef1, #202124);
  font-family: Outfit, sans-serif;
}
#phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* A phone falls back to its sans-serif font for Japanese and Chinese; a browser needs telling. */
#phone :is([dir='auto'], input, textarea):not([style*='MaterialDesignIcons']) {
  font-family: Outfit, sans-serif;
}

aside {
  display: none;
  width: 220px;
}
aside a {
  display: block;
  padding: 4px 0;
  color: inherit;
}

@media (min-width: 720px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border: 8px solid #3c4043;
    border-radius: 32px;
  }
  aside {
    display: block;
  }
}

dialog {
  width: min(820px, 85vw);
  border: 1px solid gray;
  border-radius: 12px;
}
dialog pre {
  max-height: 60dvh;
  overflow: auto;
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
dialog iframe {
  box-sizing: border-box;
  width: 100%;
  height: 150dvh;
  padding: 16px;
  zoom: 0.4;
  border: 1px solid gray;
  background: white;
  color-scheme: light;
}
dialog form {
  margin-top: 12px;
}

/* gesture-handler turns off a browser's scrolling under each gesture. A phone still scrolls there. */
#phone [style*='touch-action: none']:not([data-testid='board']) {
  touch-action: pan-y !important;
}
