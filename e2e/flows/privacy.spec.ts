import { expect, test } from '@playwright/test';
import { strings } from '../../src/constants/strings';
import { toggleWorkout, waitForSummary } from '../catalog/steps';
import { FORM_FACTORS, getButton, getHistoryRows, launchApp } from '../support/app';
import { openSetup, playRallies, startMatch } from '../support/playMatch';

/** The bundles, SQLite's WebAssembly, fonts and images, with no query string. */
const APP_FILE_PATTERN =
  /^\/(favicon\.ico|_expo\/static\/[^?]+\.js|assets\/[^?]+\.(ttf|png|wasm))$/;

for (const { name, options } of FORM_FACTORS) {
  test(`a whole match on the ${name} requests only the app's own files`, async ({
    page,
    context,
    baseURL,
  }) => {
    const requests: string[] = [];
    context.on('request', (request) => {
      const isLaunch = request.isNavigationRequest() && requests.length === 0;
      if (!isLaunch) requests.push(request.url());
    });
    page.on('websocket', (socket) => requests.push(socket.url()));

    await launchApp(page, '/', options);
    await openSetup(page, 'pickleball');
    await toggleWorkout(page);
    await expect(page.getByRole('switch')).toBeChecked();
    await startMatch(page);
    await playRallies(page, 'm'.repeat(11));
    await waitForSummary(page);
    await getButton(page, strings.summary.done).tap();
    await getButton(page, /^History/).tap();
    await expect(getHistoryRows(page)).toHaveAccessibleName(/bpm/);

    const paths = requests.map((url) => url.replace(`${baseURL}/`, '/'));
    // SQLite's worker requests this file, which shows that workers are observed too.
    expect(paths).toContainEqual(expect.stringMatching(/\.wasm$/));
    expect(paths.filter((path) => !APP_FILE_PATTERN.test(path))).toEqual([]);
  });
}
