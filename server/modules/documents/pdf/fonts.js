/**
 * Noto Sans, parsed once per thread. The files have no OpenType layout tables,
 * which would double the rendering time. Each is the output of fontTools:
 *
 *   pyftsubset FONT --unicodes=20-52f,1e00-22ff,fffd --no-hinting --drop-tables+=GSUB,GPOS,GDEF
 */
import {join} from 'node:path';
import {openSync} from 'fontkit';

const FONT_DIRECTORY = join(import.meta.dirname, 'assets');

export const FONTS = {
  regular: openSync(join(FONT_DIRECTORY, 'NotoSans-Regular.ttf')),
  semibold: openSync(join(FONT_DIRECTORY, 'NotoSans-SemiBold.ttf')),
};

/** Converts free text in any script to one paragraph in which U+FFFD replaces each character without a glyph. */
export function replaceMissingGlyphs(text) {
  return text
    .replace(/\s+/g, ' ')
    .replace(/./gu, character =>
      FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0))
        ? character
        : '\ufffd',
    );
}
