@font-face {
  font-family: Rubik-Regular;
  font-weight: 100 900;
  src: url('/Rubik-Regular.ttf');
}

@font-face {
  font-family: Rubik-Medium;
  font-weight: 100 900;
  src: url('/Rubik-Medium.ttf');
}

@font-face {
  font-family: Rubik-SemiBold;
  font-weight: 100 900;
  src: url('/Rubik-SemiBold.ttf');
}

@font-face {
  font-family: Rubik-Bold;
  font-weight: 100 900;
  src: url('/Rubik-Bold.ttf');
}

@font-face {
  font-family: Rubik-ExtraBold;
  font-weight: 100 900;
  src: url('/Rubik-ExtraBold.ttf');
}
