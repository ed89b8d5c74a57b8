import path from 'node:path';
import { type Browser, type Page, test } from '@playwright/test';
import { getState } from '../catalog';
import { openState } from '../catalog/screenState';
import { getWatchScreen } from '../support/app';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');
const WATCH_DIAMETER = 227;
/** After the badminton switch, so that the pictures show the current rules. */
const DOCS_DATE = '2027-01-09T18:30';

const STRIPS = [
  {
    name: 'phone',
    watchDiameter: undefined,
    imageStyle: 'width: 280px; border-radius: 30px',
    stateNames: ['picker-resume', 'scoreboard-workout-recording', 'summary-read-only', 'history'],
  },
  {
    name: 'watch',
    watchDiameter: WATCH_DIAMETER,
    imageStyle: 'width: 218px; border-radius: 50%',
    stateNames: [
      'picker-resume',
      'setup-tennis',
      'scoreboard-workout-recording',
      'scoreboard-longest-call',
      'summary-won-five-sets',
    ],
  },
];

/** Each state gets a context of its own, and with it an empty database. */
async function captureState(browser: Browser, name: string, watchDiameter: number | undefined) {
  const page = await browser.newPage();
  const state = getState(name);
  await openState(
    page,
    { ...state, options: { ...state.options, date: DOCS_DATE } },
    watchDiameter,
  );
  const image = await (watchDiameter ? getWatchScreen(page) : page).screenshot();
  await page.close();
  return image;
}

async function showStrip(page: Page, images: readonly Buffer[], imageStyle: string) {
  await page.setContent(`
    <style>
      figure { display: flex; gap: 16px; width: max-content; margin: 0 }
      img { border: 6px solid #1e293b; ${imageStyle} }
    </style>
    <figure>
      ${images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`).join('')}
    </figure>`);
}

for (const { name, watchDiameter, imageStyle, stateNames } of STRIPS) {
  test(`docs strip of ${name} screens`, async ({ browser, page }) => {
    const images: Buffer[] = [];
    for (const stateName of stateNames) {
      images.push(await captureState(browser, stateName, watchDiameter));
    }
    await showStrip(page, images, imageStyle);
    await page.getByRole('figure').screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
      scale: 'css',
    });
  });
}
