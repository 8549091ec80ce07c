html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars that take up space nor input outlines. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* A phone mirrors left-aligned text in a right-to-left layout. */
html[dir='rtl'] [style*='text-align: left'] {
  text-align: right !important;
}

/* Android draws its picker inside our own outlined box. */
select {
  outline: none;
}

/* A phone keeps a switch's thumbColor when it is on. The renderer turns it teal. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: white !important;
}
