.date-picker {
  position: absolute;
  z-index: 10000;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
}
.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  width: 260px;
  padding: 24px;
  border-radius: 16px;
  background: #16213e;
  color: #fff;
  font:
    16px Inter-Regular,
    sans-serif;
}
.date-picker strong,
.date-picker input {
  grid-column: span 2;
}
.date-picker input,
.date-picker button {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #2a2a4a;
  border-radius: 12px;
  background: #1a1a2e;
  color: inherit;
  font: inherit;
}
.date-picker [type='submit'] {
  background: #4f46e5;
}
