import { launchApp } from '../app/launchApp';
import { playShortMatch, pressButton } from '../app/player';
import { getButton, queryHistoryRows } from '../app/queries';
import type { FakeServices } from '../fakes/services';

describe('a 51st match', () => {
  let services: FakeServices;
  let oldestMatchId: string | undefined;

  function isOldestMatchStored(): boolean {
    const rows = services.database.query<{ id: string }>('SELECT id FROM matches');
    return rows.some(({ id }) => id === oldestMatchId);
  }

  // The watch's list is not virtualized, so every row is on the screen.
  beforeEach(async () => {
    services = await launchApp({
      formFactor: 'watch',
      async seed(driver) {
        [oldestMatchId] = await driver.addEndedMatches(50);
      },
    });
    await playShortMatch();
  });

  it('replaces the oldest match when its Summary is dismissed', async () => {
    expect(isOldestMatchStored()).toBe(true);

    await pressButton('Done');

    expect(isOldestMatchStored()).toBe(false);
    expect(getButton('History')).toHaveTextContent(/50 matches/);
  });

  it('heads a list of 50', async () => {
    await pressButton('Done');

    await pressButton('History');

    const rows = queryHistoryRows();
    expect(rows).toHaveLength(50);
    expect(rows[0]).toHaveAccessibleName(/Won 11-0/);
  });

  it('costs no stored match when its win is undone', async () => {
    await pressButton('Undo last point');

    expect(isOldestMatchStored()).toBe(true);
  });
});
