/*
 * Each family has two faces. The later one is tried first, and the earlier one
 * supplies the glyphs that it lacks, as a phone's system font does.
 */

@font-face {
  font-family: 'Lexend-SemiBold';
  font-weight: 600;
  src:
    local('PingFangSC-Semibold'), local('NotoSansCJKsc-Bold'),
    local('Microsoft YaHei Bold');
}
@font-face {
  font-family: 'Lexend-SemiBold';
  font-weight: 600;
  src: url('../../../assets/fonts/Lexend-SemiBold.ttf');
}

@font-face {
  font-family: 'Literata-Regular';
  src:
    local('PingFangSC-Regular'), local('NotoSansCJKsc-Regular'),
    local('Microsoft YaHei');
}
@font-face {
  font-family: 'Literata-Regular';
  src: url('../../../assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: 'Literata-SemiBold';
  font-weight: 600;
  src:
    local('PingFangSC-Semibold'), local('NotoSansCJKsc-Bold'),
    local('Microsoft YaHei Bold');
}
@font-face {
  font-family: 'Literata-SemiBold';
  font-weight: 600;
  src: url('../../../assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: 'Literata-Italic';
  src:
    local('PingFangSC-Regular'), local('NotoSansCJKsc-Regular'),
    local('Microsoft YaHei');
}
@font-face {
  font-family: 'Literata-Italic';
  src: url('../../../assets/fonts/Literata-Italic.ttf');
}
