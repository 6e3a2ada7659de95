// A phone's number pad types the digits of its locale: Arabic-Indic, Persian, Devanagari or full-width.
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩' + '۰۱۲۳۴۵۶۷۸۹' + '०१२३४५६७८९' + '０１２３４５６７８９';
const LOCAL_DIGIT_PATTERN = new RegExp(`[${LOCAL_DIGITS}]`, 'g');

/** Returns typed `text` trimmed, with ASCII digits and a decimal point, and without a trailing `unit`. */
export function normalizeNumberText(text, unit = '') {
  return text
    .trim()
    .replace(LOCAL_DIGIT_PATTERN, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10))
    .replace(/[,٫]/, '.')
    .replace(new RegExp(`(\\d)\\s*${unit}$`, 'i'), '$1');
}
