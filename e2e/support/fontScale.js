// The browser ignores `maxFontSizeMultiplier`, so it matches a phone only up to the app's lowest multiplier.
const MAX_EMULATED_FONT_SCALE = 1.3;

/** The system font scale at which the app is rendered. */
export const FONT_SCALE = Number(process.env.FONT_SCALE || 1);

if (!(FONT_SCALE >= 1 && FONT_SCALE <= MAX_EMULATED_FONT_SCALE)) {
  throw new Error(`FONT_SCALE must be from 1 to ${MAX_EMULATED_FONT_SCALE}, got "${process.env.FONT_SCALE}"`);
}

/** Emulates `adjustsFontSizeToFit`, which the browser ignores. Such text is the only AppText without a line height. */
export function shrinkTextToFit(page) {
  return page.evaluate((fontScale) => {
    for (const element of document.querySelectorAll('div[dir="auto"]')) {
      const { lineHeight, fontFamily } = getComputedStyle(element);
      if (lineHeight !== 'normal' || !fontFamily.startsWith('Inter')) continue;
      // `scrollWidth` is an integer, so a fraction of a pixel can remain and must not become an ellipsis.
      Object.assign(element.style, { textOverflow: 'clip', textSizeAdjust: '' });
      for (
        let percent = fontScale * 100;
        percent > 0 && element.scrollWidth > element.clientWidth;
        percent -= 2
      ) {
        element.style.textSizeAdjust = `${percent}%`;
      }
    }
  }, FONT_SCALE);
}
