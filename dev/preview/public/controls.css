#root {
  flex-direction: row;
  background: #20262d;
  color: #e8ecf0;
  font:
    13px Poppins-Regular,
    system-ui;
  color-scheme: dark;
}
.stage {
  position: relative;
  flex: 1;
  min-width: 0;
}
.tablet {
  position: absolute;
  top: 50%;
  left: 50%;
  border: 14px solid #0a0c0f;
  border-radius: 32px;
  background: #0a0c0f;
  box-shadow: 0 0 0 2px #47515c;
  translate: -50% -50%;
  color-scheme: light;
}
.tablet[inert] {
  filter: blur(24px) brightness(0.5);
}
.panel {
  width: 232px;
  padding: 4px 16px 16px;
  overflow-y: auto;
  background: #161b21;
}
.panel h1,
.panel h2 {
  font:
    15px Poppins-SemiBold,
    system-ui;
}
.panel h2 {
  margin: 20px 0 8px;
  font-size: 12px;
  color: #9fb0c0;
}
.panel label,
.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 32px;
  margin: 4px 0;
}
.panel .wrap {
  flex-wrap: wrap;
}
.panel button,
.panel select,
.panel input:not([type='checkbox'], [type='range']) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 30px;
  padding: 0 8px;
  border: 1px solid #3b4753;
  border-radius: 8px;
  background: #262e37;
  color: inherit;
  font: inherit;
}
.panel button {
  flex: 1 0 auto;
  cursor: pointer;
}
.panel button:hover {
  background: #323c47;
}
.panel code {
  font-size: 16px;
  color: #ffb09b;
}
.panel p {
  margin: 6px 0;
  overflow-wrap: anywhere;
}
