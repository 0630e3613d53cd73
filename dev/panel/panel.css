:root {
  --ink: #17182c;
  --muted: #545c78;
  --accent: #0672b9;
  --tint: #eef2f9;
  color: var(--ink);
  background: #d8dde7;
  font:
    13px/1.45 Poppins-Regular,
    sans-serif;
}

body,
h2,
h3,
p,
ol {
  margin: 0;
}

button,
.button {
  border: 0;
  border-radius: 16px;
  font: 12px Poppins-Medium;
  cursor: pointer;
}

.preview-page {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  padding: 0 24px;
}

.phone-column {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
}

.phone {
  overflow: hidden;
  border: 9px solid #07080f;
  border-radius: 46px;
  background: var(--ink);
  box-shadow: 0 18px 48px rgb(23 24 44 / 30%);
}

.phone iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}

.panel {
  flex: 0 1 1020px;
  overflow-y: auto;
}

.panel-sections {
  columns: 290px;
  column-gap: 14px;
  padding: 24px 0 10px;
}

.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  margin-bottom: 14px;
  padding: 16px 18px;
  border-radius: 20px;
  background: #fff;
  break-inside: avoid;
}

h2 {
  font: 15px Poppins-SemiBold;
}

h3,
output {
  font: 13px Poppins-Medium;
}

output {
  color: var(--accent);
  overflow-wrap: anywhere;
}

.control,
.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.control {
  justify-content: space-between;
}

.slider input {
  width: 100%;
  margin: 0;
  accent-color: var(--accent);
}

input[role='switch'] {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, #fff 7.5px, transparent 8px) 0 0 / 20px no-repeat #8a90a6;
  transition: background 120ms;
  appearance: none;
  cursor: pointer;
}

input[role='switch']:checked {
  background-color: var(--accent);
  background-position-x: 16px;
}

.choice {
  display: flex;
  padding: 2px;
  border-radius: 16px;
  background: var(--tint);
}

.choice button {
  padding: 4px 9px;
  color: var(--muted);
  background: none;
}

.choice button[aria-pressed='true'] {
  color: #fff;
  background: var(--ink);
}

.button {
  padding: 7px 12px;
  color: #055e99;
  background: #e0f2fc;
}

.button:hover {
  background: #c8e8fa;
}

.button:disabled {
  opacity: 0.5;
  cursor: progress;
}

.file-button {
  position: relative;
  justify-self: start;
}

.file-button:focus-within {
  outline: 2px solid var(--accent);
}

.file-button input {
  position: absolute;
  width: 0;
  opacity: 0;
}

.log ol,
.notification {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--tint);
}

.log ol {
  max-height: 96px;
  margin-top: 4px;
  overflow-y: auto;
  font-size: 12px;
  list-style: none;
  overflow-wrap: anywhere;
}

.notification {
  display: grid;
  gap: 4px;
}

.hint {
  color: var(--muted);
  font-size: 12px;
}

.error {
  flex-basis: 100%;
  order: 1;
  color: #b3261e;
  font-size: 12px;
}

/* At phone width the app fills the window. */
@media (max-width: 760px) {
  .preview-page {
    padding: 0;
  }

  .panel,
  .phone-column > .control {
    display: none;
  }

  .phone,
  .phone iframe {
    width: 100vw !important;
    height: 100dvh !important;
    border: 0;
    border-radius: 0;
    scale: 1 !important;
  }
}
