@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-700.css';
@import '@fontsource/noto-sans-jp/japanese-400.css';
@import '@fontsource/noto-sans-jp/japanese-500.css';
@import '@fontsource/noto-sans-jp/japanese-700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* A phone's system fonts, whatever the computer has installed. */
body * {
  font-family: Roboto, 'Noto Sans JP', sans-serif !important;
  scrollbar-width: none;
}

/*
 * A phone keeps the layout of a covered screen. React Navigation's web build discards it with
 * `display: none`, so going back would lay out the whole screen again.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* The app draws its own focus ring around text fields. */
#root :is(input, textarea)[aria-label] {
  outline: none;
}

.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  overflow: auto;
  color: #10202b;
  background: #d5dde0;
}

.workbench iframe {
  width: min(390px, 100vw);
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 32px;
  box-shadow: 0 16px 48px rgb(16 32 43 / 20%);
}

.controls {
  display: grid;
  gap: 12px;
  width: 280px;
  font-size: 13px;
}

.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  border: 1px solid #9fb0b7;
  border-radius: 12px;
}

.controls label,
.controls output {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

.system-layer {
  position: fixed;
  inset: 8px 72px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
}

.system-card {
  display: grid;
  gap: 4px;
  padding: 12px 14px;
  font-size: 13px;
  color: #fff;
  text-align: left;
  background: #2b3338;
  border: 0;
  border-radius: 16px;
}

.system-card button {
  min-height: 36px;
}

.date-input {
  padding: 12px;
  font-size: 17px;
  border: 1px solid #9fb0b7;
  border-radius: 14px;
}
