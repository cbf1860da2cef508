@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}

/* A covered screen keeps its size, as on a phone. Rows of no height make a list render them all. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Fields draw their own focus ring. */
input,
textarea {
  outline: none;
}

/* An approximation: a phone also keeps amounts fitted, and caps the scale of tab labels. */
.large-text :is(input, textarea, [dir='auto']:not([aria-hidden])) {
  zoom: 1.3;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 24px;
  font: 14px PlusJakartaSans-Bold;
  pointer-events: none;
}

.share-sheet {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  max-height: 50%;
  overflow: auto;
  padding: 12px 16px;
  border-radius: 16px;
  background: #27272a;
  color: #fafafa;
  box-shadow: 0 8px 32px #0006;
  font: 14px system-ui;
}
.share-sheet header {
  display: flex;
  justify-content: space-between;
  margin-bottom: 8px;
}
.share-sheet pre {
  margin: 0;
  white-space: pre-wrap;
}
.share-sheet a {
  color: #a5b4fc;
}
