:root {
  color-scheme: dark;
  --background: #121216;
  --surface: #1c1c23;
  --border: rgb(255 255 255 / 8%);
  --text: #f7f4ef;
  --secondary: #b4b4bd;
  --muted: #9494a1;
  --accent: #ff6b35;
  --on-accent: #190b05;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: radial-gradient(70rem 26rem at 70% 0, rgb(255 107 53 / 20%), transparent) no-repeat
    var(--background);
  color: var(--text);
  font:
    1rem/1.45 outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  max-width: 28rem;
  min-height: min(100svh, 52rem);
  margin: 0 auto;
  padding: 1.75rem 1.25rem;
}

header,
h1,
.fee {
  font-family: dm-serif-display, Georgia, serif;
  font-weight: 400;
}

header {
  font-size: 1.5rem;
}

section {
  display: grid;
  gap: 0.75rem;
  margin: auto 0;
}

h1 {
  font-size: clamp(2rem, 11vw, 2.75rem);
  line-height: 1.05;
}

.overline,
dt {
  flex-shrink: 0;
  color: var(--muted);
  font:
    0.6875rem/1rem space-mono,
    monospace;
  letter-spacing: 0.0875rem;
  text-transform: uppercase;
}

header span,
.overline {
  color: var(--accent);
}

.description,
footer {
  color: var(--secondary);
}

dl {
  margin-top: 0.75rem;
  padding: 0 1rem;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}

dl div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  padding: 0.875rem 0;
  text-align: right;
}

dl div + div {
  border-top: 1px solid var(--border);
}

.fee {
  font-size: 1.875rem;
  line-height: 1.1;
}

a {
  padding: 0.9375rem;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

a:active {
  transform: scale(0.97);
}

footer {
  font-size: 0.8125rem;
  text-align: center;
}
