.workbench {
  --text: light-dark(#15201b, #f2f7f4);
  --muted: light-dark(#55635b, #aab8b0);
  --surface: light-dark(#ffffff, #19211d);
  --control: light-dark(#eaf0ec, #2a352e);
  --accent: light-dark(#00704f, #3dd6a0);

  position: fixed;
  inset: 0;
  display: flex;
  align-items: safe center;
  justify-content: safe center;
  gap: 36px;
  padding: 20px;
  overflow: auto;
  color-scheme: light dark;
  background: light-dark(#dee5e0, #0a0e0c);
  color: var(--text);
  font:
    13px/18px Inter,
    system-ui,
    sans-serif;
  accent-color: var(--accent);
}

.workbench iframe {
  flex: none;
  max-height: max(100% - 16px, 640px);
  border: 0;
  border-radius: 46px;
  background: var(--surface);
  box-shadow:
    0 0 0 7px #1c2420,
    0 0 0 8px #49544e,
    0 18px 50px rgb(8 20 15 / 30%);
}

.control-panel {
  flex: 0 1 612px;
  max-height: 100%;
  overflow-y: auto;
}

.control-panel :is(h1, h2, h3, p) {
  margin: 0;
}

.control-panel h1 {
  font-size: 20px;
  line-height: 28px;
  font-weight: 700;
}

.control-panel h2 {
  font-size: 14px;
  font-weight: 700;
}

.control-panel :is(h3, p) {
  color: var(--muted);
}

.control-panel header {
  padding: 0 4px 14px;
}

.control-columns {
  columns: 280px;
  column-gap: 12px;
}

.control-panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surface);
  break-inside: avoid;
}

.control-panel .field,
.control-panel .button-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 28px;
}

.control-panel .field > :is(select, .button-row, [type='range']) {
  flex: none;
  width: 140px;
}

.control-panel :where(button, select, input:not([type]), output) {
  box-sizing: border-box;
  min-height: 28px;
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
}

.control-panel input:not([type]) {
  flex: 4;
  min-width: 0;
}

.control-panel button {
  flex: auto;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

.control-panel button.primary {
  background: var(--accent);
  color: var(--surface);
}

.control-panel button:active {
  opacity: 0.6;
}

.control-panel button:disabled {
  opacity: 0.4;
  cursor: default;
}

.control-panel button.tray-item {
  display: grid;
  font-weight: 400;
  text-align: left;
  white-space: normal;
}

.control-panel output {
  max-height: 90px;
  overflow-y: auto;
  font-size: 12px;
  overflow-wrap: anywhere;
}

.control-panel [role='switch'] {
  flex: none;
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 7.5px, transparent 8.5px) left / 20px 20px no-repeat
    light-dark(#b9c5be, #49544e);
  cursor: pointer;
  transition: background 120ms;
}

.control-panel [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
