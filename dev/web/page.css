/* The fonts that the phone builds bundle, under the same family names. */
@font-face {
  font-family: SourceSans3-Regular;
  src: url('../../assets/fonts/SourceSans3-Regular.ttf');
}
@font-face {
  font-family: SourceSans3-Medium;
  src: url('../../assets/fonts/SourceSans3-Medium.ttf');
}
@font-face {
  font-family: SourceSans3-Semibold;
  src: url('../../assets/fonts/SourceSans3-Semibold.ttf');
}
@font-face {
  font-family: SourceSans3-Bold;
  src: url('../../assets/fonts/SourceSans3-Bold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  font-display: block;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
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
