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

/* Rubik has no Japanese glyphs. A phone falls back to a system font of the same weight. */
@font-face {
  font-family: Rubik-SemiBold;
  font-weight: 100 900;
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Rubik-Bold;
  font-weight: 100 900;
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Rubik-ExtraBold;
  font-weight: 100 900;
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
