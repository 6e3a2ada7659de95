import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { FONT_SCALE, shrinkTextToFit } from './fontScale.js';

const SUBDIRECTORY = FONT_SCALE === 1 ? '' : `/font-scale-${FONT_SCALE}`;
const OUTPUT_DIRECTORY = fileURLToPath(new URL(`../../screenshots${SUBDIRECTORY}`, import.meta.url));
const LAYOUT_DELAY_MS = 250;
const SETTLE_DELAY_MS = 600;

// The last variant is the default one, so the page ends as it began.
const VARIANTS = [
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
];

async function writeContactSheet(page, name, images) {
  const sheetContext = await page
    .context()
    .browser()
    .newContext({ viewport: { width: 1560, height: 868 }, deviceScaleFactor: 1 });
  const sheetPage = await sheetContext.newPage();
  const imageTags = images.map(
    ({ png, width }) => `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await sheetPage.setContent(
    `<body style="margin:12px;display:flex;gap:12px;align-items:start;background:#666">${imageTags.join('')}</body>`,
  );
  await sheetPage.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  await sheetContext.close();
}

/** Saves the current state in both themes and sizes under screenshots/variants/, and all four side by side as screenshots/NAME.png. */
export async function captureScreen(page, name) {
  await mkdir(`${OUTPUT_DIRECTORY}/variants`, { recursive: true });
  const images = [];
  for (const { colorScheme, width, height } of VARIANTS) {
    // An open sheet adopts a new window height only when its own width changes afterwards.
    await page.setViewportSize({ width: width + 1, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await shrinkTextToFit(page);
    const png = await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/variants/${name}-${colorScheme}-${width}.png`,
    });
    images.unshift({ png, width });
  }
  await writeContactSheet(page, name, images);
}
