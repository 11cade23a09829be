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

/* A phone draws no focus ring around a text input and no permanent scroll bar. */
#root :is(input, textarea) {
  outline: none;
}

#root * {
  scrollbar-width: none;
}

/* A phone draws these in the font of all other text; a browser picks another. */
#root svg,
#root [role='tablist'] * {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
}

.workbench,
.dev-panel {
  color-scheme: light dark;
  color: light-dark(#18181b, #fafafa);
  font:
    13px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  background: light-dark(#e4e4e7, #27272a);
}

.workbench main {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: safe center;
  justify-content: safe center;
  gap: 12px;
  padding: 12px;
  overflow: auto;
}

.workbench iframe {
  max-width: 100%;
  min-height: 0;
  border: 0;
  border-radius: 24px;
  box-shadow: 0 8px 32px #0003;
}

.dev-panel {
  box-sizing: border-box;
  width: 320px;
  max-width: 100vw;
  height: 100%;
  padding: 4px 16px 16px;
  overflow-y: auto;
  background: light-dark(#fff, #18181b);
}

body > .dev-panel {
  position: fixed;
  inset: 0 0 0 auto;
  box-shadow: 0 0 32px #0005;
}

.dev-panel h2 {
  margin: 16px 0 6px;
  color: light-dark(#66666f, #a1a1aa);
  font-size: 11px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.dev-panel label {
  display: grid;
  grid-template-columns: 1fr 160px;
  align-items: center;
  margin: 4px 0;
}

.dev-panel :is(input, select, button),
.workbench select {
  box-sizing: border-box;
  padding: 4px 8px;
  border: 1px solid light-dark(#d4d4d8, #3f3f46);
  border-radius: 8px;
  background: light-dark(#fafafa, #27272a);
  font: inherit;
}

.dev-panel button {
  margin: 4px 4px 0 0;
  cursor: pointer;
}

.dev-panel button:active {
  opacity: 0.6;
}

.dev-panel [role='alert'] {
  position: sticky;
  top: 0;
  padding: 8px;
  border-radius: 8px;
  background: light-dark(#fce7ea, #3b121b);
}

/* A browser scrolls a hidden overflow to a field that is focused while its sheet slides in. */
[aria-modal='true']:not([role]) > div {
  overflow: clip !important;
}
