html,
body {
  height: 100%;
  margin: 0;
  background: #05080f;
  color-scheme: dark;
}

#phone {
  display: flex;
  position: relative;
  height: 100%;
  overflow: hidden;
}

/* A phone draws neither a focus outline nor a permanent scroll bar. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

#phone .maplibregl-map {
  position: absolute;
  inset: 0;
}
#phone .maplibregl-ctrl-bottom-left {
  bottom: var(--attribution-inset);
  z-index: 0;
}
#phone .maplibregl-ctrl-attrib {
  margin: 4px;
  border-radius: 4px;
  background: rgb(0 8 20 / 70%);
  color: #fff;
  font: 10px/16px Inter-Regular;
}
