:root {
  color-scheme: dark light;
  --background: #0b0e12;
  --surface: #141a21;
  --text: #f2f5f8;
  --secondary: #98a0a8;
  --accent: #5aa9ff;
  --on-accent: #000000;
  --danger: #ff6b61;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f2f2f7;
    --surface: #ffffff;
    --text: #1c1c1e;
    --secondary: #63636a;
    --accent: #0064d2;
    --on-accent: #ffffff;
    --danger: #be2318;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
}

main {
  max-width: 26rem;
  margin: 0 auto;
  padding: 6vh 20px 40px;
}

.mark {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  height: 18vh;
  max-height: 150px;
  margin-bottom: 20px;
}

.mark span {
  flex: 1;
  border-radius: 6px;
  background: linear-gradient(var(--accent), transparent 105%);
}

.mark :nth-child(1) {
  height: 17%;
}
.mark :nth-child(2) {
  height: 29%;
}
.mark :nth-child(3) {
  height: 38%;
}
.mark :nth-child(4) {
  height: 26%;
}
.mark :nth-child(5) {
  height: 54%;
}
.mark :nth-child(6) {
  height: 39%;
}
.mark :nth-child(7) {
  height: 77%;
}
.mark :nth-child(8) {
  height: 57%;
}
.mark :nth-child(9) {
  height: 85%;
}
.mark :nth-child(10) {
  height: 100%;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

p {
  margin-bottom: 6px;
  color: var(--secondary);
}

strong {
  color: var(--text);
}

.brand {
  color: var(--accent);
  font-weight: 700;
}

label {
  display: block;
  margin: 18px 0 6px;
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  font: inherit;
}

input {
  background: var(--surface);
  color: var(--text);
  text-overflow: ellipsis;
}

input[readonly] {
  color: var(--secondary);
}

input:focus,
button:focus-visible {
  outline: 2px solid var(--accent);
}

input[aria-invalid='true'] {
  outline: 2px solid var(--danger);
}

.hint {
  margin-top: 8px;
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
}

button {
  margin-top: 18px;
  outline-offset: 2px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}
