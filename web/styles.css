@font-face {
  font-family: 'Poppins-Regular';
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Bold';
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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
  flex-direction: column;
}
#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #10375c;
}

/* The transparent date input covers the field that the app draws. */
.date-picker {
  position: relative;
  border-radius: 10px;
}
.date-picker:focus-within {
  outline: auto;
}
.date-picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
