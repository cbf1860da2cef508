.workbench {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100%;
  background: #cbd5e1;
  color: #0f172a;
  font: 14px/1.45 PlusJakartaSans-Medium;
}
.workbench iframe {
  width: 390px;
  height: min(844px, calc(100vh - 48px));
  border: 10px solid #0f172a;
  border-radius: 48px;
  background: #f8fafc;
  box-shadow: 0 24px 64px #0f172a55;
}
.workbench aside {
  display: grid;
  gap: 12px;
  width: 380px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}
.workbench section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
}
.workbench h2 {
  margin: 0;
  color: #5b6b82;
  font: 12px PlusJakartaSans-Bold;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}
.workbench p {
  margin: 0;
  color: #5b6b82;
}
.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.workbench a {
  color: #4f46e5;
}
.workbench output {
  font: 28px PlusJakartaSans-ExtraBold;
  letter-spacing: 4px;
}
.workbench button {
  padding: 12px;
  border: 0;
  border-radius: 14px;
  background: #4f46e5;
  color: #fff;
  font: 14px PlusJakartaSans-Bold;
  cursor: pointer;
}
.workbench button:disabled {
  opacity: 0.6;
}
