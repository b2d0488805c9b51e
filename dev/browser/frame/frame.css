.frame {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 0 32px;
  background:
    radial-gradient(
      60% 80% at 25% 45%,
      color-mix(in srgb, var(--accent) 16%, transparent),
      transparent
    ),
    var(--background);
  color: var(--foreground);
  font:
    14px/20px Figtree_400Regular,
    sans-serif;
}

.frame :is(h1, h2, b, .frame-bars) {
  font-family: Figtree_600SemiBold, sans-serif;
}

.frame-phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border-radius: 48px;
  box-shadow:
    0 0 0 9px #0d100f,
    0 0 0 11px #4a524f,
    0 24px 60px #10231f55;
}

.frame-phone iframe {
  width: 100%;
  height: 100%;
}

.frame-phone::after,
.frame-bars::after {
  content: '';
  position: absolute;
  left: calc(50% - 58px);
  width: 116px;
  border-radius: 16px;
}

.frame-phone::after {
  top: 11px;
  height: 31px;
  background: #000;
}

/* White that inverts over a light screen. */
.frame-bars {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: 53px / 1fr auto auto;
  align-items: center;
  gap: 7px;
  padding: 0 40px 0 48px;
  color: #fff;
  font-size: 16px;
  mix-blend-mode: difference;
  pointer-events: none;
}

.frame-bars::after {
  bottom: 8px;
  height: 5px;
  background: #fff;
}

.panel {
  flex: 0 1 640px;
  max-height: 100vh;
  padding-top: 12px;
  overflow-y: auto;
}

@media (width < 900px) {
  .panel {
    display: none;
  }
}

.panel h1 {
  font-size: 22px;
  line-height: 30px;
}

.panel :is(p, time) {
  color: var(--muted);
}

.panel-cards {
  columns: 300px;
  gap: 12px;
  margin-top: 14px;
}

.panel section {
  display: grid;
  gap: 6px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
  break-inside: avoid;
}

.panel :is(h2, label, .panel-buttons) {
  display: flex;
  align-items: center;
  gap: 6px;
}

.panel h2 {
  gap: 8px;
  margin-bottom: 4px;
  font-size: 16px;
}

.panel h2 svg {
  color: var(--accent);
}

.panel label {
  justify-content: space-between;
  min-height: 32px;
}

.panel :is(button, select) {
  min-height: 32px;
  padding: 0 8px;
  border-radius: 16px;
  background: var(--surface-secondary);
  cursor: pointer;
}

.panel :is(button, select):hover {
  background: var(--surface-tertiary);
}

.panel select {
  width: 140px;
  border-right: 8px solid transparent;
}

.panel-buttons button {
  flex: auto;
  color: var(--accent);
  font-family: Figtree_600SemiBold, sans-serif;
  white-space: nowrap;
}

.panel [role='switch'] {
  width: 42px;
  height: 24px;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px no-repeat
    var(--field-border);
  cursor: pointer;
  transition: background 150ms;
}

.panel [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.panel-notifications {
  display: grid;
  grid-auto-rows: max-content;
  gap: 6px;
  max-height: 170px;
  overflow-y: auto;
}

.panel-notifications button {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0 8px;
  padding: 8px 12px;
  font-size: 12px;
  line-height: 17px;
  text-align: left;
}

.panel-notifications span {
  grid-column: span 2;
}
