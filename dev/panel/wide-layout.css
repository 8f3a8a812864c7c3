.wide-layout {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#d9d4cc, #3a3532);
}

.wide-layout iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid #0b0a09;
  border-radius: 48px;
}

.wide-layout aside {
  display: grid;
  gap: 12px;
  width: 240px;
  padding: 20px;
  border-radius: 20px;
  background: light-dark(#ffffff, #211e1c);
  font-size: 14px;
}

.wide-layout h1 {
  margin: 0;
  font-size: 17px;
}

.wide-layout label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.wide-layout select,
.wide-layout button {
  padding: 6px;
  font: inherit;
}

.wide-layout select {
  width: 112px;
}

.wide-layout p {
  margin: 0;
  font-size: 12px;
  overflow-wrap: anywhere;
  opacity: 0.75;
}
