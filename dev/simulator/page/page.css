:root {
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
  padding: 0 24px 48px;
  background: #0e1117;
  color: #f0f4f8;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  grid-column: 1 / -1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
  border-bottom: 1px solid #243044;
  background: #0e1117;
}
header label {
  width: 320px;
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
  grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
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
  margin-top: auto;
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
  gap: 12px;
  margin: 0;
  padding: 0;
}
ol:empty::before {
  color: #9aa5b4;
  content: 'Request a code in the app and it appears here.';
}
li {
  gap: 4px;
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
    grid-row: 2;
  }
}
