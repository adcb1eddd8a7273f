.dev-toolbar {
  max-height: 45vh;
  overflow: auto;
  padding: 0 8px;
  color-scheme: dark;
  background: Canvas;
  color: CanvasText;
  font:
    12px/24px system-ui,
    sans-serif;
}
.dev-toolbar summary {
  cursor: pointer;
}
.dev-toolbar form {
  display: contents;
}
.dev-toolbar fieldset {
  display: inline-flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  margin: 0 8px 8px 0;
  border: 1px solid GrayText;
  border-radius: 6px;
}
.dev-toolbar button {
  min-height: 24px;
}
