// One user-perceived character: a flag, or a code point with its marks, skin tone and joined emoji.
// Hermes has no Intl.Segmenter.
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D.)*/u;
const CAMEL_CASE_BOUNDARY_PATTERN = /(\p{Ll})(\p{Lu})/gu;

function selectInitialWords(name) {
  const words = name.trim().split(/\s+/);
  if (words.length > 1) return [words[0], words[words.length - 1]];
  return words[0].replace(CAMEL_CASE_BOUNDARY_PATTERN, '$1 $2').split(' ').slice(0, 2);
}

/** Returns up to two graphemes: "Mary Jane Watson" gives "MW" and "HillSeeker" gives "HS". */
export function getInitials(name) {
  return selectInitialWords(name)
    .map((word) => word.match(GRAPHEME_PATTERN)?.[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Maps `name` to an index below `colorCount` that is the same on every screen and device. */
export function getAvatarColorIndex(name, colorCount) {
  const hash = Array.from(name).reduce((sum, character) => (sum * 31 + character.codePointAt(0)) >>> 0, 0);
  return hash % colorCount;
}
