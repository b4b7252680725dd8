import { PASSENGER } from './traversalData';

export const groupTraversal = {
  listSteps: t => [
    ['Groups', t('hub.groups')],
    ['move menu', PASSENGER, t('common.moveTo')],
    [
      'GroupForm',
      t('common.close'),
      t('common.menuFor', { name: t('common.groupName', { number: 1 }) }),
      t('group.editStart'),
    ],
    ['ArrangementPreview', t('common.cancel'), t('pairing.arrange')],
    ['PairRules', t('pairing.rules')],
    ['PairRuleForm', t('pairing.addRule')],
  ],
};
