import { fromUint8Array } from 'js-base64';
import { seedCompetition } from '../../support/seedCompetition';

/** The time at which screen tests start too: six weeks before the date of seedCompetition. */
const NOW = new Date(2027, 3, 1, 10, 0);

/** Opens the preview on `database`, a result of seedCompetition, with the clock at `now` unless it is null. */
export const openDatabaseInApp = async (page, database, now = NOW, url = '/') => {
  if (now !== null) {
    await page.clock.setSystemTime(now);
  }
  await page.addInitScript(file => {
    // A reload keeps what the app has written.
    if (localStorage.getItem('fairday:database') === null) {
      localStorage.setItem('fairday:database', file);
    }
  }, fromUint8Array(database.connection.exportFile()));
  await page.goto(url);
};

/** Opens the preview on a database that holds one competition; see seedCompetition for `seed`. */
export const openSeededApp = async (page, seed, now) =>
  openDatabaseInApp(page, await seedCompetition(seed), now);
