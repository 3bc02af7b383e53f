:root {
  color-scheme: light dark;
  --accent: light-dark(#c2410c, #ff9a57);
  --card: light-dark(#fff, #1c1c1e);
  --separator: light-dark(#d8d8dc, #3e3e40);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: light-dark(#f2f2f6, #000);
  font:
    16px/1.45 system-ui,
    sans-serif;
}
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  padding: 4px 16px;
  background: var(--card);
  border-bottom: 1px solid var(--separator);
}
nav > * {
  padding: 11px 0;
  font-weight: 600;
  text-decoration: none;
}

strong {
  white-space: nowrap;
}

main {
  max-width: 760px;
  margin: 0 auto;
  padding: 8px 16px 48px;
}
a {
  color: var(--accent);
}
h1 {
  font-size: 28px;
}
h2 {
  margin: 0 0 8px;
  font-size: 18px;
}
section {
  margin-bottom: 16px;
  padding: 16px;
  overflow-x: auto;
  background: var(--card);
  border-radius: 8px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 8px;
  text-align: left;
}
tr + tr,
tbody tr {
  border-top: 1px solid var(--separator);
}
label {
  display: grid;
  min-width: 0;
  gap: 4px;
}
input,
select,
button {
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--separator);
  border-radius: 8px;
  font: inherit;
}
input,
select {
  background: transparent;
}

option {
  background: var(--card);
}

button {
  border: 0;
  background: var(--accent);
  color: light-dark(#fff, #000);
  font-weight: 600;
  cursor: pointer;
}
button.secondary {
  background: var(--separator);
  color: inherit;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.muted {
  color: light-dark(#66666b, #98989f);
}
.error {
  color: light-dark(#b3261e, #ff8a80);
}
.success {
  color: light-dark(#1b7a36, #6ddb8a);
}
.amount {
  font-size: 32px;
  font-weight: 700;
}

@media (width < 480px) {
  nav strong {
    width: 100%;
    padding-bottom: 0;
  }
  nav {
    column-gap: 12px;
    font-size: 14px;
  }
  th,
  td {
    padding-inline: 4px;
    font-size: 14px;
  }
}
