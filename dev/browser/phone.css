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

#phone .maplibregl-map {
  position: absolute;
  inset: 0;
}
#phone .maplibregl-ctrl-bottom-left {
  bottom: var(--attribution-inset);
  z-index: 0;
}
#phone .maplibregl-ctrl-attrib {
  color: #1a1a2e;
}
