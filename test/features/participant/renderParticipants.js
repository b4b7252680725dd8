import { pressControls, renderHub } from '../../support/renderApp';

export const renderParticipants = async seed => {
  const app = await renderHub(seed);
  await pressControls('Participants');
  return app;
};
