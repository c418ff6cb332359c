/* The app's palette, which the installed server does not hold. A test keeps the two alike. */
:root {
  color-scheme: dark;
  --page: #020b0d;
  --card: #081713;
  --raised: #0d1d19;
  --soft: #10251e;
  --line: #233d34;
  --ink: #f4f8f6;
  --secondary: #d6dfdb;
  --muted: #899790;
  --accent: #9af000;
  --onAccent: #0b1605;
  --danger: #ef555d;
}
@media (prefers-color-scheme: light) {
  :root {
    color-scheme: light;
    --page: #ffffff;
    --card: #ffffff;
    --raised: #f2f2ef;
    --soft: #eaeae7;
    --line: #d9d9d4;
    --ink: #111111;
    --secondary: #454545;
    --muted: #666662;
    --accent: #8a2be2;
    --onAccent: #ffffff;
    --danger: #b92f2f;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
body {
  max-width: 680px;
  margin: auto;
  padding: 8px 16px 24px;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 'Inter Variable',
    sans-serif;
  overflow-wrap: anywhere;
}
footer {
  padding-top: 24px;
  color: var(--muted);
  font-size: 0.75rem;
  text-align: center;
}
.brand {
  display: inline-block;
  padding: 10px 0;
  color: inherit;
  font-size: 1.125rem;
  font-weight: 800;
  text-decoration: none;
}
.brand span,
h1 span {
  color: var(--accent);
}
h1 {
  padding-top: 24px;
  font-size: clamp(2rem, 9vw, 3rem);
  font-weight: 800;
  line-height: 1.1;
  letter-spacing: -0.03em;
}
h1 span {
  display: block;
}
h2 {
  font-size: 1.125rem;
  font-weight: 800;
}
h2 small {
  margin-left: 4px;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.lead {
  color: var(--secondary);
}

.steps {
  display: grid;
  gap: 8px;
  padding: 0 0 12px;
  font-size: 0.875rem;
  counter-reset: step;
}
.steps li {
  display: flex;
  gap: 12px;
  align-items: center;
}
.steps li::before,
.tick {
  display: grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 50%;
  background: var(--soft);
  color: var(--accent);
  font-weight: 800;
}
.steps li::before {
  content: counter(step);
  counter-increment: step;
}

form,
section,
.row,
.rows,
.list,
.columns {
  display: grid;
  gap: 16px;
}
section {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
}
.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(11rem, 100%), 1fr));
}
.rows:empty,
.error:empty:not([aria-live], [role]) {
  display: none;
}
.row {
  padding: 12px 0 0;
  border: 0;
  border-top: 1px solid var(--line);
}
legend {
  padding: 0 8px 0 0;
  font-weight: 700;
}
label {
  display: block;
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
}
.hint,
.count {
  color: var(--muted);
  font-size: 0.8125rem;
}
.below {
  display: flex;
  gap: 12px;
}
.below p,
.video + .error:not(:empty) {
  padding-top: 6px;
}
.count {
  flex: none;
  margin-left: auto;
}
.error {
  font-size: 0.875rem;
}
.error,
.count.over {
  color: var(--danger);
}

input,
select,
textarea {
  display: block;
  width: 100%;
  min-height: 48px;
  margin-top: 6px;
  padding: 11px 14px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
select {
  padding-right: 36px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, var(--muted) 50%) right 21px center / 5px 5px no-repeat,
    linear-gradient(-45deg, transparent 50%, var(--muted) 50%) right 16px center / 5px 5px no-repeat
      var(--raised);
}
textarea {
  min-height: 7rem;
  max-height: 24rem;
  field-sizing: content;
  resize: vertical;
}
[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

button {
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--accent);
  color: var(--onAccent);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  background: var(--soft);
  color: var(--muted);
  cursor: progress;
}
button.secondary {
  border-color: var(--line);
  background: var(--card);
  color: var(--ink);
  font-weight: 600;
}
button.quiet {
  justify-self: end;
  min-height: 44px;
  margin-top: -12px;
  background: none;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.video {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  padding: 12px;
  border-radius: 14px;
  background: var(--raised);
}
.video img {
  width: 56px;
  height: 80px;
  border-radius: 10px;
  object-fit: cover;
}
.video-facts {
  flex: 99 1 9rem;
}
.video button {
  flex: 1 1 11rem;
}
#video-name {
  font-weight: 600;
}
progress {
  width: 100%;
  accent-color: var(--accent);
}

#confirmation {
  display: grid;
  gap: 12px;
  justify-items: center;
  padding: 15vh 0;
  outline: none;
  text-align: center;
}
.tick {
  background: var(--accent);
  color: var(--onAccent);
  font-size: 2.25rem;
}
