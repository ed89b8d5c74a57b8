// Renders the app's icons into assets/. Run it with `node scripts/generateIcons.mjs`.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const BACKGROUND_COLOR = '#0F172A';
const BRAND_COLORS = { me: '#2563EB', opp: '#DC2626', dot: '#FDE047' };
const MONOCHROME_COLORS = { me: '#FFFFFF', opp: '#FFFFFF', dot: '#FFFFFF' };

/** Returns the two court halves and the serve dot, centered on the origin of a 100-unit tile. */
function drawMark(colors, scale) {
  return `<g transform="scale(${scale})">
    <mask id="dot-gap">
      <rect x="-50" y="-50" width="100" height="100" fill="white" />
      <circle cx="19" cy="-8" r="19.5" fill="black" />
    </mask>
    <g mask="url(#dot-gap)">
      <rect x="-31" y="-37.5" width="62" height="34.5" rx="9" fill="${colors.me}" />
      <rect x="-31" y="3" width="62" height="34.5" rx="9" fill="${colors.opp}" />
    </g>
    <circle cx="19" cy="-8" r="15" fill="${colors.dot}" />
  </g>`;
}

function drawTile(cornerRadius) {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}" />`;
}

// Android's launchers show only the central circle of an adaptive icon for certain: 66 dp of 108.
const ADAPTIVE_SCALE = 0.58;

const ICONS = [
  { name: 'icon', size: 1024, content: drawTile(0) + drawMark(BRAND_COLORS, 0.9) },
  { name: 'adaptiveIcon', size: 432, content: drawMark(BRAND_COLORS, ADAPTIVE_SCALE) },
  { name: 'monochromeIcon', size: 432, content: drawMark(MONOCHROME_COLORS, ADAPTIVE_SCALE) },
  { name: 'splashIcon', size: 512, content: drawTile(23) + drawMark(BRAND_COLORS, 0.9) },
];

const browser = await chromium.launch({
  executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
});
for (const { name, size, content } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${content}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
