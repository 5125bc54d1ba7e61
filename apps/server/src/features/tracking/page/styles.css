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
  --warning: #9a5b00;
  --warning-tint: #fef3dc;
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
    --warning: #f5b84c;
    --warning-tint: #372a10;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 520px;
  margin: 0 auto;
  padding: clamp(20px, 5vw, 64px) 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    -apple-system,
    BlinkMacSystemFont,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin: 0 4px 16px;
}
header strong {
  font-size: 1.25rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h1 {
  margin-bottom: 4px;
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
.muted,
dt,
time {
  color: var(--muted);
}
dt {
  font-size: 0.8125rem;
}
dd {
  font-weight: 600;
}

.live {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  color: var(--success);
  font-size: 0.8125rem;
  font-weight: 600;
}
.live::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 0 3px color-mix(in srgb, currentColor 20%, transparent);
}
.connection {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}
.connection:not([hidden]) + main .live {
  display: none;
}

article {
  display: grid;
  gap: 12px;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}
section {
  padding: 20px;
}
section + section {
  border-top: 1px solid var(--border);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}
.figures:empty {
  display: none;
}
.figures div {
  flex: 1;
  min-width: fit-content;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--background);
}
.figures dd {
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.3;
  letter-spacing: -0.02em;
}
.figures div:first-child dd {
  color: var(--tone);
}

.details {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px 24px;
}

li {
  position: relative;
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-left: 34px;
  color: var(--muted);
}
li + li {
  margin-top: 20px;
}
li::before {
  content: '';
  position: absolute;
  top: 1px;
  left: 0;
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 2px solid var(--border);
  border-radius: 50%;
}
li:not(:last-child)::after {
  content: '';
  position: absolute;
  top: 24px;
  bottom: -18px;
  left: 9px;
  width: 2px;
  border-radius: 1px;
  background: var(--border);
}
li.reached {
  color: var(--text);
  font-weight: 600;
}
li.reached::before {
  border: 6px solid var(--tone);
}

/* A step before the latest one. */
li:has(+ .reached) {
  font-weight: 400;
}
li:has(+ .reached)::before {
  border: 5px solid var(--surface);
  background: var(--text);
}

time {
  flex: none;
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}

@media (min-width: 800px) {
  body:has(article) {
    max-width: 1000px;
  }
  article {
    grid-template-columns: 3fr 2fr;
    gap: 0 16px;
  }
  /* The cards share their rows, so the steps are as high as the illustration. */
  article .card {
    display: grid;
    grid-row: span 2;
    grid-template-rows: subgrid;
  }
  section {
    padding: 28px;
  }
  ol {
    display: flex;
    flex-direction: column;
    height: 100%;
  }
  li:not(:last-child) {
    flex-grow: 1;
  }
  .details {
    flex-direction: column;
  }
}
