/* The views that a phone would draw. */

.device-viewfinder,
.device-scanner,
.device-pdf {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.device-viewfinder {
  object-fit: cover;
}

.device-viewfinder.front {
  scale: -1 1;
}

.device-picker {
  position: relative;
  color: var(--foreground);
  font:
    1rem Figtree_400Regular,
    sans-serif;
}

.device-picker input {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--field-border);
  border-radius: 16px;
  background: var(--field-background);
}

.device-picker:not(:focus-within) input::-webkit-datetime-edit {
  opacity: 0;
}

.device-picker:not(:focus-within)::after {
  position: absolute;
  inset: 0 calc(13px + 1.25em) 0 13px;
  overflow: hidden;
  align-content: center;
  content: attr(data-text) / '';
  white-space: nowrap;
  pointer-events: none;
}

.dark .device-picker {
  color-scheme: dark;
}

.device-scanner {
  display: grid;
  place-content: center;
  gap: 8px;
  background: radial-gradient(#39423f, #141a18);
  font:
    14px Figtree_600SemiBold,
    sans-serif;
}

.device-scanner input {
  width: 168px;
  padding: 46px 0 4px;
  border: solid #fff;
  border-width: 10px 14px 2px;
  border-radius: 8px;
  background:
    repeating-linear-gradient(90deg, #111 0 2px, #0000 2px 7px) top / 100% 42px no-repeat,
    repeating-linear-gradient(90deg, #111 0 3px, #0000 3px 17px) top / 100% 42px no-repeat,
    #fff;
  color: #111;
  letter-spacing: 1px;
  text-align: center;
}

.device-scanner button {
  height: 44px;
  border-radius: 22px;
  background: #5fd0b7;
  color: #10231f;
  cursor: pointer;
}

.device-pdf {
  overflow-y: auto;
  padding: 12px 12px 0;
}

.device-pdf canvas {
  width: 100%;
  margin-bottom: 12px;
  box-shadow: 0 1px 4px #0003;
}

.device-splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 32px;
  background: var(--background);
  color: var(--foreground);
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
}

.device-splash img {
  width: 88px;
  height: 88px;
  border-radius: 20px;
}

.device-splash h1 {
  font-size: 18px;
  font-weight: 600;
}

.device-scan {
  position: fixed;
  top: 11px;
  left: calc(50% - 60px);
  z-index: 9999;
  display: grid;
  place-content: center;
  width: 120px;
  height: 120px;
  border-radius: 36px;
  background: #000;
  pointer-events: none;
}

.device-passcode {
  display: grid;
  gap: 12px;
  margin: auto;
  padding: 24px 24px 12px;
  border-radius: 24px;
  background: #222625;
  color: #f5f8f7;
  font:
    15px system-ui,
    sans-serif;
  text-align: center;
  pointer-events: auto;
}

.device-passcode::backdrop {
  background: #000b;
}

.device-passcode h2 {
  font-size: 18px;
  font-weight: 600;
}

.device-passcode :is(input, button) {
  width: 100%;
  height: 48px;
  border-radius: 14px;
}

.device-passcode input {
  background: #060807;
  font-size: 20px;
  letter-spacing: 12px;
  text-align: center;
  -webkit-text-security: disc;
}
