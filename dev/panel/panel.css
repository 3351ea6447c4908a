.panel-layout {
  --surface: light-dark(#fdfcfb, #24211e);
  --control: light-dark(#f5f1ed, #3a3732);
  --border: light-dark(#e0d9d2, #443f3a);
  --muted: light-dark(#6b655f, #b5afa8);
  --accent: light-dark(#b8432f, #ff9a85);
  --bezel: #0f0e0d;

  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  height: 100%;
  padding: 0 32px;
  color-scheme: light dark;
  background: light-dark(#efe9e3, #141210);
  color: light-dark(#2d2a26, #f5f1ed);
  font: 14px/20px SchibstedGrotesk-Regular;
}

.phone {
  flex: none;
  padding: 0 10px 18px;
  border-radius: 42px;
  background: var(--bezel);
  box-shadow:
    0 0 0 1.5px #57514b,
    0 24px 60px #2d1a0a40;
}

.phone-status {
  height: 34px;
  color: #f5f1ed;
  font: 13px/36px SchibstedGrotesk-SemiBold;
  text-align: center;
}

.phone-screen {
  position: relative;
  max-height: calc(100vh - 84px);
  overflow: hidden;
  border-radius: 22px 22px 26px 26px;
  background: var(--surface);
}

.phone-screen iframe,
.phone-cover {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}

.phone-cover {
  background: #0f0e0dcc;
  color: #f5f1ed;
  font: inherit;
  cursor: pointer;
}

.phone-notification {
  position: absolute;
  inset: 10px 10px auto;
  display: grid;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 8px 24px #0003;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

.panel {
  box-sizing: border-box;
  flex: 0 1 680px;
  height: 100%;
  padding: max(24px, 50vh - 410px) 0 24px;
  overflow-y: auto;
}

.panel h1 {
  margin: 0 0 4px;
  font: 28px/34px BricolageGrotesque-Bold;
  letter-spacing: -0.7px;
}

.panel h2 {
  margin: 0;
  font: 12px/16px SchibstedGrotesk-SemiBold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.panel :is(h2, p, small) {
  color: var(--muted);
}

.panel p {
  margin: 0;
  overflow-wrap: anywhere;
}

.panel small {
  display: block;
}

.panel a {
  color: var(--accent);
}

.panel :is(button, select, input) {
  box-sizing: border-box;
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font: 13px SchibstedGrotesk-Medium;
  accent-color: var(--accent);
  cursor: pointer;
}

.panel :is(button, select, input):hover {
  border-color: var(--accent);
}

.panel select {
  width: 164px;
}

.panel input[type='checkbox'] {
  width: 18px;
  min-height: 18px;
}

.panel-sections {
  margin-top: 20px;
  columns: 300px;
  column-gap: 14px;
}

.panel-section {
  display: grid;
  grid-template-columns: 100%;
  gap: 10px;
  margin-bottom: 14px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  break-inside: avoid;
}

.panel-field {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}

.panel-field button {
  flex: none;
}

.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel-file :is(img, iframe, pre) {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin: 10px 0 0;
  border: 1px solid var(--border);
  border-radius: 10px;
}

.panel-file iframe {
  height: 760px;
  background: white;
  color-scheme: light;
  zoom: 0.45;
}

.panel-file pre {
  max-height: 220px;
  padding: 10px;
  overflow: auto;
  font-size: 11px;
}
