body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: #30333b;
  color: #fff;
  font: 14px system-ui;
}

iframe {
  width: min(390px, 100vw);
  height: min(844px, 100vh);
  border: 0;
}

aside {
  width: min(390px, 90vw);
}

h1 {
  font-size: 17px;
}

#dev-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

button {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #191b20;
  color: inherit;
  text-align: left;
  cursor: pointer;
}

output {
  display: block;
  min-height: 40px;
  margin-top: 12px;
}
