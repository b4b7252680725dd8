import { renderTileScreen } from '../../support/renderApp';

export const renderParticipants = seed => renderTileScreen('Participants', seed);
