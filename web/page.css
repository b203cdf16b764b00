@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
  font-display: block;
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

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
