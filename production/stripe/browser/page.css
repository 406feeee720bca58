/* The colours of the app's sheet, in which these pages are shown. */
:root {
  color-scheme: light dark;
  --card: #fffdf8;
  --ink: #211a17;
  --muted: #5f534b;
  --accent: #7a1f23;
  --on-accent: #fffdf8;
  --bad: #a3261c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --card: #271f1c;
    --ink: #f5ede0;
    --muted: #c4b6a8;
    --accent: #f0a39c;
    --on-accent: #2b0d0e;
    --bad: #ffab9e;
  }
}
body {
  margin: 0;
  padding: 4px 20px 20px;
  background: var(--card);
  color: var(--ink);
  font:
    1.0625rem/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}
button {
  width: 100%;
  min-height: 52px;
  border: 0;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
[role='alert'] {
  color: var(--bad);
  font-weight: 600;
}
.aside {
  color: var(--muted);
  font-size: 1rem;
}
