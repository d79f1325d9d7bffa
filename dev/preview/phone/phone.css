html[data-os] {
  --system-text: #15201b;
  --system-surface: #ffffff;
  --system-separator: #dae3dd;
  --system-accent: #0a62c4;
  -webkit-tap-highlight-color: transparent;
}

html[data-os='ios'] {
  --inset-top: 50px;
  --inset-bottom: 30px;
  --system-font: -apple-system, BlinkMacSystemFont, Inter, system-ui, sans-serif;
}

html[data-os='android'] {
  --inset-top: 36px;
  --inset-bottom: 24px;
  --system-font: Roboto, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  html[data-os] {
    --system-text: #f2f7f4;
    --system-surface: #2a332e;
    --system-separator: #414d46;
    --system-accent: #6db6ff;
  }
}

/* react-native-safe-area-context measures an element whose padding is env(safe-area-inset-*). */
html[data-os] body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* Text and TextInput. Icons set their font inline, which takes precedence. */
html[data-os] :is([dir='auto'], input, textarea) {
  font-family: var(--system-font);
}

/* The navigation theme sets its own font stack inline. */
html[data-os] [style*='system-ui'] {
  font-family: var(--system-font) !important;
}

/* A phone draws no focus ring around a text field and no permanent scrollbar. */
html[data-os] :is(input, textarea) {
  outline: none;
}

html[data-os] * {
  scrollbar-width: none;
}

.system-ui {
  position: fixed;
  inset: 0;
  z-index: 1;
  color: var(--system-text);
  font: 14px/19px var(--system-font);
  pointer-events: none;
  user-select: none;
}

.system-ui > * {
  position: absolute;
}

.system-ui :is(.status-bar, .app-icon) [dir='auto'] {
  color: inherit;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 30px 0 46px;
  box-sizing: border-box;
  font-size: 16px;
  font-weight: 600;
}

[data-os='android'] .status-bar {
  padding: 0 26px;
  font-size: 14px;
  font-weight: 500;
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 5px;
}

.battery {
  width: 23px;
  height: 12px;
  box-sizing: border-box;
  padding: 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentcolor content-box;
}

.home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentcolor;
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 24%;
  background: #00704f;
  color: #ffffff;
}

.home-screen {
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: calc(var(--inset-top) + 175px) 14px calc(var(--inset-bottom) + 12px);
  overflow-y: auto;
  background: linear-gradient(160deg, #9cccb4, #5f93b8 55%, #6d5cab);
  pointer-events: auto;
}

@media (prefers-color-scheme: dark) {
  .home-screen {
    background: linear-gradient(160deg, #2b4a3c, #223d52 55%, #2c2552);
  }
}

.launcher {
  display: flex;
  align-items: flex-start;
  gap: 16px;
  padding: 0 10px;
}

.launcher-icon,
.launcher-shortcuts button,
.notification button,
.permission-dialog button {
  border: 0 solid var(--system-separator);
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.launcher-icon {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 0;
  color: #ffffff;
  font-size: 12px;
}

.launcher-shortcuts {
  display: grid;
  overflow: hidden;
  border-radius: 14px;
  background: var(--system-surface);
}

.launcher-shortcuts button {
  padding: 9px 16px;
  text-align: left;
}

.launcher-shortcuts button + button {
  border-top-width: 1px;
}

.notification {
  inset: calc(var(--inset-top) + 6px) 14px auto;
  display: grid;
  border-radius: 22px;
  background: var(--system-surface);
  box-shadow: 0 4px 20px rgb(8 20 15 / 25%);
  pointer-events: auto;
  animation: notification-enter 250ms ease-out;
}

@keyframes notification-enter {
  from {
    transform: translateY(-160%);
  }
}

.notification .notification-content {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  text-align: left;
}

.notification strong {
  display: block;
  font-size: 16px;
  line-height: 21px;
  font-weight: 600;
}

.notification .notification-action,
.permission-dialog button {
  padding: 11px;
  border-top-width: 1px;
  color: var(--system-accent);
  font-weight: 600;
}

.permission-backdrop {
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 35%);
  pointer-events: auto;
}

.permission-dialog {
  display: grid;
  width: 270px;
  border-radius: 16px;
  background: var(--system-surface);
  font-size: 16px;
  line-height: 22px;
  text-align: center;
}

.permission-dialog strong {
  padding: 20px 18px;
  font-weight: 600;
}
