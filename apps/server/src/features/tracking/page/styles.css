:root {
  color-scheme: light dark;
  --background: #f6f7f9;
  --surface: #fff;
  --border: #e5e8ed;
  --text: #111827;
  --muted: #5b6575;
  --info: #1f5eea;
  --success: #0f7553;
  --danger: #c42828;
  --neutral: #5b6575;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e121a;
    --surface: #171c26;
    --border: #2a3241;
    --text: #f3f5f8;
    --muted: #9ba5b5;
    --info: #7aa5ff;
    --success: #4ccb97;
    --danger: #ff8585;
    --neutral: #9ba5b5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 480px;
  margin: 0 auto;
  padding: clamp(20px, 6vw, 64px) 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  margin: 0 4px 16px;
}
header strong {
  font-size: 1.125rem;
}
header span {
  flex: none;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
  margin-bottom: 4px;
}
.muted,
dt,
time,
footer {
  color: var(--muted);
}

article {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}
section {
  padding: 24px;
}
section + section {
  border-top: 1px solid var(--border);
}

.symbol {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 20px;
  border-radius: 16px;
  color: var(--tone);
  background: color-mix(in srgb, var(--tone) 13%, transparent);
}
.symbol svg {
  width: 30px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.progress {
  display: flex;
  gap: 6px;
  margin-top: 20px;
}
.progress i {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--border);
}
.progress .reached {
  background: var(--tone);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 40px;
}
.figures:has(div) {
  margin-top: 24px;
}
.figures dd {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.025em;
}
dt {
  font-size: 0.875rem;
}
dd {
  font-weight: 600;
}

li {
  position: relative;
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-left: 28px;
  color: var(--muted);
}
li + li {
  margin-top: 20px;
}
li::before {
  content: '';
  position: absolute;
  top: 5px;
  left: 0;
  width: 8px;
  height: 8px;
  border: 2px solid var(--border);
  border-radius: 50%;
}
li:not(:last-child)::after {
  content: '';
  position: absolute;
  top: 22px;
  bottom: -20px;
  left: 5px;
  width: 2px;
  background: var(--border);
}
li.reached {
  color: var(--text);
  font-weight: 600;
}
li.reached::before {
  border-color: var(--tone);
  background: var(--tone);
}
time {
  flex: none;
  font-weight: 400;
}

footer,
.connection {
  margin-top: 16px;
  font-size: 0.875rem;
  text-align: center;
}
.connection {
  color: var(--danger);
}
