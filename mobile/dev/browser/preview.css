/* A wide window shows the app in a phone-width column. */
@media (min-width: 600px) {
  html {
    color-scheme: light dark;
    background: light-dark(#dcd8e8, #0a0812);
    display: grid;
    place-items: center;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow:
      0 0 0 1px light-dark(#c6c2d3, #37304f),
      0 12px 40px rgb(20 17 31 / 20%);
    contain: paint;
  }
}

/* Like a phone's, scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* Text and multiline fields are sized as on a phone. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

textarea {
  field-sizing: content;
}

/* A phone draws no ring around the heading that has the screen reader's focus. */
[role='heading']:focus {
  outline: none;
}

.system-notification {
  position: fixed;
  top: 4px;
  left: 60px;
  right: 116px;
  max-height: 52px;
  overflow: hidden;
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  cursor: pointer;
  background: #1f1b2e;
  color: #fff;
  font: 12px/16px Inter_600SemiBold;
  text-align: left;
}

/* The pill around an input shows its focus. */
input,
textarea {
  outline: none;
}

/* Paper fades a button's colour in a browser, also when the theme changes. A phone does not. */
@media (prefers-reduced-motion) {
  #root * {
    transition: none !important;
  }
}
