import { fromUint8Array } from 'js-base64';
import { seedCompetition } from '../../support/seedCompetition';

/** Opens the preview on a database that holds one competition; see seedCompetition for `seed`. */
export const openSeededApp = async (page, seed) => {
  const { connection } = await seedCompetition(seed);
  await page.addInitScript(
    file => localStorage.setItem('fairday:database', file),
    fromUint8Array(connection.exportFile()),
  );
  await page.goto('/');
};
