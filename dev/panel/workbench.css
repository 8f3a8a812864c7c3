.workbench {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#d9d4cc, #3a3532);
}

.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid #0b0a09;
  border-radius: 48px;
}

.workbench aside {
  display: grid;
  gap: 12px;
  width: 240px;
  padding: 20px;
  border-radius: 20px;
  background: light-dark(#ffffff, #211e1c);
  font-size: 14px;
}

.workbench h1 {
  margin: 0;
  font-size: 17px;
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.workbench select,
.workbench button {
  padding: 6px;
  font: inherit;
}

.workbench select {
  width: 112px;
}

.workbench p {
  margin: 0;
  font-size: 12px;
  overflow-wrap: anywhere;
  opacity: 0.75;
}
