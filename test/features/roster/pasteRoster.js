import { pressControls, renderHub } from '../../support/renderApp';

/** Seeds a competition (see seedCompetition), and opens the preview of `text` from the clipboard. */
export const pasteRoster = async (text, seed = {}) => {
  const app = await renderHub(seed);
  app.services.clipboard.writeText(text);
  const path = seed.players ? ['Menu', 'Paste a list'] : ['Paste a list'];
  await pressControls('Participants', ...path, 'Paste from clipboard');
  return { ...app, getNames: () => app.getData().participants.map(({ name }) => name) };
};
