import { DRIVER } from './traversalData';

const clipboardText = `Name,Attendance\n${DRIVER},Declined\n${'山'.repeat(40)},Ask me later`;

export const rosterTraversal = {
  listSteps: t => [
    ['PasteRoster', t('hub.participants'), t('common.menu'), t('roster.paste')],
    ['RosterPreview', { clipboardText }, t('roster.pasteClipboard')],
    ['RosterPreview', t('roster.editRow', { name: DRIVER })],
    ['RosterPreview', t('roster.correctName')],
  ],
};
