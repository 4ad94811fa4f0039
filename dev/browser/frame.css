html,
body {
  height: 100%;
  margin: 0;
  background: #05080f;
  color-scheme: dark;
}

#frame {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

#panel {
  display: none;
  color: #dfe5f2;
  font:
    14px/1.45 Inter-Regular,
    sans-serif;
}
#panel h1 {
  margin: 0;
  font:
    24px Inter-ExtraBold,
    sans-serif;
}
#panel h2 {
  margin: 0 0 8px;
  color: #00bfff;
  font:
    12px Inter-Bold,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}
#panel section {
  margin-top: 12px;
  padding: 12px 16px;
  border: 1px solid #222b42;
  border-radius: 12px;
  background: #0c1220;
}
#panel p,
#panel ul {
  margin: 4px 0;
  padding: 0;
  list-style: none;
}
#panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}
#panel code {
  color: #fff;
  user-select: all;
}
#panel button,
#panel select {
  padding: 6px 12px;
  border: 1px solid #33406a;
  border-radius: 8px;
  background: #16213e;
  color: #fff;
  font: inherit;
}
#panel .sign-in-code {
  font:
    28px Inter-ExtraBold,
    sans-serif;
  letter-spacing: 4px;
}

@media (min-width: 1000px) and (min-height: 500px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
  }
  #frame {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 10px solid #1b2233;
    border-radius: 36px;
    box-shadow: 0 0 80px #00bfff22;
  }
  #panel {
    display: block;
    width: 380px;
    max-height: calc(100% - 32px);
    overflow-y: auto;
  }
  body:has(#sideways:checked) #frame {
    width: 844px;
    height: 390px;
  }
}
