@font-face {
  font-family: 'Figtree-Regular';
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 48px;
  background: #dde4e5;
  color: #10282d;
  font: 15px 'Figtree-Regular';
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #10282d;
  border-radius: 38px;
  background: #fff;
}
.workbench aside {
  width: 420px;
  height: min(864px, 100vh - 28px);
  overflow-y: auto;
}
.workbench h2 {
  margin: 20px 0 8px;
  font: 20px 'BricolageGrotesque-Bold';
}
.workbench a {
  color: #0a6a74;
}
.workbench section {
  max-height: 46%;
  overflow-y: auto;
}
.workbench article {
  margin-bottom: 6px;
  padding: 8px 12px;
  border-radius: 10px;
  background: #fff;
}
.workbench article strong {
  display: block;
  font-family: 'Figtree-SemiBold';
  font-weight: normal;
  user-select: all;
}
.workbench article span {
  color: #52666a;
  font-size: 13px;
  white-space: pre-line;
}
.workbench code {
  user-select: all;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* Every native view has a layer of its own, so moving one repaints nothing. */
[data-testid='day-panel'] {
  will-change: transform;
}

/* A phone's vertical scroll view leaves sideways touches to the pager. */
[data-testid='week-grid'] {
  touch-action: pan-y;
}
