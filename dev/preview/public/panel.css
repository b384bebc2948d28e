:root {
  color-scheme: light dark;
  --page: light-dark(#e9f3f8, #050c1d);
  --surface: light-dark(#fff, #101f3d);
  --track: light-dark(#e3eef4, #1d345c);
  --text: light-dark(#10213d, #f2f8ff);
  --secondary-text: light-dark(#4a5c74, #a5b9d2);
  --primary: light-dark(#133e87, #8dbbff);
  --on-primary: light-dark(#fff, #07122a);
  --bezel: light-dark(#10213d, #2b3c5c);
}
body {
  color: var(--text);
  background: var(--page);
  font:
    14px/19px 'Barlow-Medium',
    sans-serif;
}
main {
  display: flex;
  justify-content: center;
  gap: 24px;
  width: 100%;
  padding: 0 12px 0 28px;
  box-sizing: border-box;
}
h1,
h2,
p {
  margin: 0;
}
p {
  color: var(--secondary-text);
  font-family: 'Barlow-Regular', sans-serif;
  overflow-wrap: anywhere;
}

.phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 9px solid var(--bezel);
  border-radius: 52px;
  overflow: hidden;
  box-shadow: 0 20px 50px rgb(7 18 42 / 25%);
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.status-bar {
  position: absolute;
  inset: 0;
  padding: 15px 42px;
  font:
    16px/20px 'Barlow-SemiBold',
    sans-serif;
  pointer-events: none;
}
/* The camera cut-out and the home indicator. */
.status-bar::before,
.status-bar::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
}
.status-bar::before {
  top: 10px;
  width: 108px;
  height: 30px;
  background: #000;
}
.status-bar::after {
  bottom: 8px;
  width: 132px;
  height: 5px;
  background: var(--text);
}

aside {
  flex: 0 1 1040px;
  min-width: 0;
  padding: 20px 12px 20px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
  margin-bottom: 12px;
}
h1 {
  font:
    22px/28px 'Barlow-Bold',
    sans-serif;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 0 12px;
}
section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}
h2 {
  color: var(--secondary-text);
  font:
    12px/16px 'Barlow-SemiBold',
    sans-serif;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}
.code {
  font:
    34px/38px 'BarlowSemiCondensed-SemiBold',
    sans-serif;
  letter-spacing: 0.12em;
  user-select: all;
}

button {
  padding: 5px 10px;
  border: 0;
  border-radius: 9px;
  color: inherit;
  background: var(--track);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
button:hover {
  filter: brightness(0.95);
}
button[aria-pressed='true'] {
  color: var(--on-primary);
  background: var(--primary);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.segments {
  display: flex;
  border-radius: 9px;
  background: var(--track);
}
.segments button {
  padding-inline: 8px;
}

.range span {
  width: 66px;
}
.range input {
  flex: 1;
  min-width: 0;
  accent-color: var(--primary);
}
.range output {
  width: 64px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

[role='switch'] {
  flex: none;
  width: 38px;
  height: 22px;
  margin: 0;
  padding: 3px;
  border-radius: 11px;
  background: light-dark(#b4c6d3, #3a5684);
  appearance: none;
  cursor: pointer;
}
[role='switch']::before {
  content: '';
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--surface);
  transition: translate 120ms;
}
[role='switch']:checked {
  background: var(--primary);
}
[role='switch']:checked::before {
  translate: 16px;
}

.cue-log {
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  scrollbar-width: thin;
}
.cue-log li {
  display: flex;
  gap: 8px;
  padding: 6px 0;
  border-top: 1px solid var(--track);
}
.cue-log time {
  flex: none;
  width: 46px;
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
}
