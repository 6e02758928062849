@font-face {
  font-family: Fredoka-Regular;
  src: url('../assets/fonts/Fredoka-Regular.ttf');
}
@font-face {
  font-family: Fredoka-Medium;
  src: url('../assets/fonts/Fredoka-Medium.ttf');
}
@font-face {
  font-family: Fredoka-SemiBold;
  src: url('../assets/fonts/Fredoka-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  overflow: hidden;
}

#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: auto;
}

/* A desktop window shows the app at phone width, unless ?full is given. */
@media (min-width: 600px) and (pointer: fine) {
  body:not(.full) {
    background: #8b8b99;
  }
  body:not(.full) #root {
    width: 390px;
    max-height: 844px;
    border-radius: 28px;
    overflow: hidden;
  }
}

/* Two rings, so that one shows on any ground. */
:focus-visible {
  outline: 3px solid #000;
  outline-offset: -3px;
  box-shadow: inset 0 0 0 4px #fff;
}

#announcer {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
