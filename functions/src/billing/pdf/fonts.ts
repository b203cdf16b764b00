// A PDF's built-in fonts lack most letters outside western Europe.
export const FONTS = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  /** Coarse, but it has every living script, whatever its file's name says. */
  anyScript: '@fontsource/unifont/files/unifont-latin-400-normal.woff',
};

const BEYOND_DEJAVU =
  /[^\P{L}\p{sc=Common}\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Armenian}\p{sc=Hebrew}\p{sc=Arabic}]/u;
const NON_LATIN_WORDS = /((?:\S*[^\P{L}\p{sc=Common}\p{sc=Latin}]\S* ?)+)/u;

/** "Wei Chen 陈伟" gives two lines, because a line has one font and one direction. */
export const linesByScript = (name: string) =>
  name
    .normalize()
    .split(NON_LATIN_WORDS)
    .filter(Boolean)
    .map(text => ({
      text: text.trim(),
      font: BEYOND_DEJAVU.test(text) ? FONTS.anyScript : FONTS.regular,
    }));
