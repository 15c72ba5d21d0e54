.shell {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  overflow: auto;
  background: #33363d;
  color: #fff;
  color-scheme: dark;
  font:
    14px system-ui,
    sans-serif;
}
.shell iframe {
  width: 100vw;
  height: 100vh;
  border: 0;
}
.panel {
  display: grid;
  gap: 12px;
  width: 280px;
  padding: 20px;
  border-radius: 16px;
  background: #1c1c1c;
}
.panel h1 {
  margin: 0;
  font-size: 18px;
}
.panel label {
  display: grid;
  gap: 4px;
  color: #9ca3af;
}
.panel input,
.panel select,
.panel button {
  padding: 10px;
  border: 1px solid #6b7280;
  border-radius: 8px;
  background: #2a2a2a;
  color: #fff;
  font: inherit;
}
.panel button {
  cursor: pointer;
  font-weight: 700;
}

@media (min-width: 600px) {
  .shell iframe {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #000;
    border-radius: 44px;
  }
}
