@font-face {
  font-family: Literata-Regular;
  src: url('../../assets/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: Literata-SemiBold;
  src: url('../../assets/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: Literata-Bold;
  src: url('../../assets/fonts/Literata-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw neither scrollbars that take up space nor a focus ring inside a field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 10px solid #0f172a;
  border-radius: 40px;
  box-shadow: 0 0 0 2px #475569;
}
