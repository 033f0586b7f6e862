@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/*
 * A phone keeps a covered screen laid out. Under `display: none`, a list would measure its rows as
 * 0 high and lose its place.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll bars take no room. */
#app *,
[aria-modal] * {
  scrollbar-width: none;
}

/* Unlike a phone, a browser scrolls hidden overflow, which would lift a sheet off the bottom. */
[aria-modal] [aria-label='Close'] ~ div {
  overflow: clip !important;
}

/* Fields draw their own focus ring, as they do on a phone. */
#app input,
#app textarea,
[aria-modal] input {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
