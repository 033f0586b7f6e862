#panel {
  display: none;
}

@media (min-width: 820px) and (min-height: 480px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#eef2ee, #0c0f0c);
  }

  /* The transform makes the body contain dialogs and sheets, which are fixed to the window. */
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px light-dark(#1a1a1a, #3a3a3a);
    transform: translateX(-176px);
  }

  #app,
  [aria-modal] {
    overflow: hidden;
    border-radius: 28px;
  }

  /* A mouse can't swipe the chips. */
  #app div:has(> div > [aria-label^='Filter by']) {
    scrollbar-width: thin !important;
    scrollbar-color: transparent transparent;

    &:hover {
      scrollbar-color: gray transparent;
    }
  }

  #panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    display: block;
    width: 312px;
    overflow-y: auto;
    font:
      14px/1.45 Roboto,
      sans-serif;
  }

  #panel h2 {
    margin: 20px 0 6px;
    font-size: 14px;
  }

  #panel p,
  #panel label,
  #panel li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    margin: 6px 0;
  }

  #panel ul {
    max-height: 180px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    white-space: pre-line;
  }

  #panel button,
  #panel select {
    padding: 6px 10px;
    font: inherit;
  }
}
