// Each function opens one list screen, filled with the given records. `seed` goes to
// seedCompetition, and the other options to renderApp.
import { screen } from '@testing-library/react-native';
import { pressControls, renderApp } from './renderApp';
import { seedCompetition } from './seedCompetition';

const createListRenderer =
  (tileLabel, writeName) =>
  async (valuesList = [], { seed, ...options } = {}) => {
    const database = await seedCompetition(seed);
    valuesList.forEach(values => database.write(writeName, { values }));
    const app = await renderApp({ ...options, database });
    await pressControls(database.getData().competition.name, tileLabel);
    return app;
  };

export const renderPrizes = createListRenderer('Prizes', 'savePrize');
export const renderRunSheet = createListRenderer('Run sheet', 'saveRunSheetItem');
export const renderTasks = createListRenderer('To-do', 'saveTask');

/** Returns the name of each record card on the screen, from top to bottom. */
export const listCardNames = () =>
  screen
    .queryAllByLabelText(/^Menu for /)
    .map(button => button.props.accessibilityLabel.replace('Menu for ', ''));
