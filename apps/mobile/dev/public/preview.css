:root {
  color-scheme: light dark;
  background: light-dark(#e9e9ee, #111113);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

#root:empty::after {
  content: 'Building the preview. The first build takes about a minute.';
  margin: auto;
  padding: 32px;
  text-align: center;
  font-family: system-ui;
}

/* Inter stands in for the phones' system fonts. */
body * {
  font-family: Inter, system-ui, sans-serif !important;
  scrollbar-width: none;
}

/* A phone shows focus through its caret and keyboard. */
input:focus,
textarea:focus {
  outline: none;
}

/* React Navigation's web header has a 30 px back link; the phones use their native button. */
a[aria-label$='back'] {
  min-width: 44px;
  min-height: 44px;
  margin-inline: 4px;
  justify-content: center;
}

/* Yoga never shrinks an icon beside a long text; a browser does. */
svg {
  flex-shrink: 0;
}

/* react-native-web draws an old Material switch and ignores `thumbColor` while it is on. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  top: 2px;
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background: #fff !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  margin-left: -29px !important;
}

@media (min-width: 600px) {
  html {
    width: 390px;
    margin: 0 auto;
    overflow: hidden;
  }

  body {
    /* Makes the body the containing block of modals, which have a fixed position. */
    contain: paint;
    box-shadow: 0 0 40px rgb(0 0 0 / 20%);
  }
}

.preview-dialog {
  box-sizing: border-box;
  width: 300px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fff, #2c2c2e);
  color: light-dark(#000, #fff);
  text-align: center;
  pointer-events: auto;
}

.preview-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

.preview-dialog form {
  display: grid;
  gap: 8px;
}

.preview-dialog h2 {
  margin: 0 0 4px;
  font-size: 17px;
}

.preview-dialog p {
  margin: 0 0 8px;
  font-size: 14px;
  line-height: 1.35;
  white-space: pre-line;
}

.preview-dialog button,
.preview-dialog input {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f0f0f3, #3a3a3c);
  font-size: 16px;
}

.preview-dialog button {
  color: light-dark(#0066d6, #7dbbff);
  font-weight: 600;
  cursor: pointer;
}

.preview-dialog button.destructive {
  color: light-dark(#b3261e, #ffb4ab);
}

.preview-banners {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.preview-banners button {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#f5f5f7, #3a3a3c);
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
  color: inherit;
  font-size: 14px;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.preview-map-notice {
  position: absolute;
  left: 8px;
  color: light-dark(#666, #ababab);
  font-size: 10px;
  pointer-events: none;
}
