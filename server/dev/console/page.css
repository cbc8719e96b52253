* {
  box-sizing: border-box;
}
body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 24px;
  background: #f8fafc;
  color: #0f172a;
  font:
    14px/1.5 Inter,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  margin-bottom: 24px;
}
h1 {
  margin: 0;
  font-size: 24px;
}
h1 span,
.hint {
  color: #64748b;
  font-weight: 400;
}
h2 {
  margin: 0 0 8px;
  color: #475569;
  font-size: 12px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
output {
  flex: 1;
  color: #8f4509;
  font-weight: 600;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(320px, 1fr));
  gap: 16px;
}
section {
  padding: 20px;
  border: 1px solid #e2e8f0;
  border-radius: 16px;
  background: #fff;
  overflow-wrap: anywhere;
}
form {
  display: grid;
  gap: 8px;
  margin-bottom: 16px;
}
label {
  display: grid;
  gap: 4px;
  font-size: 12px;
}
input,
select,
button {
  min-width: 0;
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid #cbd5e1;
  border-radius: 12px;
  background: #fff;
  font: inherit;
  font-size: 14px;
}
button {
  font-weight: 600;
  cursor: pointer;
}
button:not(.secondary) {
  border-color: #e67e22;
  background: #e67e22;
}
ul {
  max-height: 360px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
li {
  padding: 8px 0;
  border-top: 1px solid #f1f5f9;
  white-space: pre-line;
}
li strong {
  display: block;
}
.code {
  margin: 0;
  font-size: 40px;
  font-weight: 700;
  letter-spacing: 0.1em;
}
