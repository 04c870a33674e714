:root {
  --header-height: 124px;
  scroll-padding-top: calc(var(--header-height) + 12px);
  color-scheme: dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
}
body {
  display: grid;
  grid-template-columns: 1fr 320px;
  gap: 0 24px;
  max-width: 1400px;
  margin: 0 auto;
  padding: 0 24px;
  background: #0e1117;
  color: #f0f4f8;
}
header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 1fr minmax(0, 480px);
  align-items: center;
  gap: 0 12px;
  height: var(--header-height);
  padding: 12px 0;
  border-bottom: 1px solid #243044;
  background: #0e1117;
}
nav {
  display: flex;
  grid-column: 1 / -1;
  gap: 16px;
  overflow-x: auto;
  font-size: 13px;
  white-space: nowrap;
}
a {
  color: #f5a623;
}
aside {
  position: sticky;
  top: var(--header-height);
  display: grid;
  grid-template-rows: auto 1fr auto 1fr;
  height: calc(100vh - var(--header-height));
}
main {
  padding-bottom: 48px;
}
h1 {
  margin: 0;
  font-size: 24px;
}
h1 span {
  color: #f5a623;
}
h2 {
  margin: 24px 0 10px;
  color: #9aa5b4;
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.forms {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  align-items: start;
  gap: 12px;
}
form,
li {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
  border: 1px solid #243044;
  border-radius: 14px;
  background: #151b28;
}
label {
  display: grid;
  gap: 4px;
  color: #9aa5b4;
  font-size: 13px;
}
input,
select,
button {
  width: 100%;
  min-height: 38px;
  padding: 6px 10px;
  border: 1px solid #243044;
  border-radius: 10px;
  background: #1c2438;
  color: #f0f4f8;
  font: inherit;
}
input[type='checkbox'] {
  width: 20px;
  min-height: 20px;
  accent-color: #f5a623;
}
button {
  border: 0;
  background: #f5a623;
  color: #0e1117;
  font-weight: 700;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}
output {
  max-height: 180px;
  overflow: auto;
  color: #6ebb7a;
  font:
    12px/1.4 ui-monospace,
    monospace;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
output:empty {
  display: none;
}
output.failed {
  color: #f27878;
}
ol {
  display: grid;
  align-content: start;
  gap: 8px;
  overflow-y: auto;
  margin: 0;
  padding: 0;
}
ol:empty::before {
  color: #9aa5b4;
  content: attr(data-empty-text);
}
li {
  gap: 4px;
  padding: 8px 14px;
}
li:first-child {
  border-color: #f5a623;
}
small {
  color: #9aa5b4;
}
@media (max-width: 720px) {
  body {
    grid-template-columns: 1fr;
  }
  aside {
    position: static;
    grid-row: 2;
    height: 60vh;
  }
}
