import { DRIVER, LONG_COMPETITION, LONG_TEXT, PASSENGER } from './traversalData';

export const groupTraversal = {
  seed: ({ write, getId }) =>
    write('setParticipantValues', {
      ids: [DRIVER, PASSENGER].map(getId),
      values: { customEntries: [[LONG_TEXT, LONG_COMPETITION]] },
    }),
  listSteps: t => [
    ['Groups', t('hub.groups')],
    ['move menu', PASSENGER, t('common.moveTo')],
    ['order menu', t('common.close'), PASSENGER, t('group.changeOrder')],
    [
      'StartTimes',
      t('common.close'),
      t('common.menuFor', { name: t('common.groupName', { number: 1 }) }),
      t('group.editStart'),
    ],
    ['tee menu', t('startTimes.teeOf', { group: t('common.groupName', { number: 1 }) })],
    ['overridden tee', 'IN'],
    [
      'shift dialog',
      t('common.menuFor', { name: t('common.groupName', { number: 1 }) }),
      t('startTimes.shift'),
    ],
    ['named tees', t('common.cancel'), t('competition.startFormats.named_tees')],
    ['ArrangementPreview', t('common.cancel'), t('common.discard'), t('pairing.arrange')],
    ['grouping field menu', t('pairing.fieldPrompts.together')],
    ['proposal with teams', LONG_TEXT],
    ['PairRules', t('pairing.rules')],
    ['PairRuleForm', t('pairing.addRule')],
  ],
};
