import { hasDeclined, isAttending } from '../../domain/participants/attendance';
import { PARTICIPATIONS } from '../../domain/records/participant';
import { selectFeeStatus } from '../accounts/accountsSelectors';
import { getParticipationLabel } from '../core/labels';
import { selectCustomFields } from '../core/selectors';
import { listWaitingListItems } from './listWaitingListItems';
import { setParticipation } from './participantThunks';

const listParticipationItems = ({ t, people, ids, saveAndReturn }) =>
  PARTICIPATIONS.map(participation => ({
    icon: participation === 'party_only' ? 'silverware-fork-knife' : 'golf',
    label: t('participant.setTo', { status: getParticipationLabel(t, participation) }),
    detail: !people.every(isAttending) && t('participant.alsoSetsAttending'),
    onPress: () =>
      saveAndReturn(setParticipation({ ids, values: { attendance: 'attending', participation } })),
  }));

const listWaitingItems = ({ t, people, saveAndReturn }) =>
  listWaitingListItems(t, people, saveAndReturn);

const listCustomFieldItems = ({ t, ids, state, navigation }) =>
  selectCustomFields(state).map(({ id, name }) => ({
    icon: 'table-column',
    label: t('customField.setValue', { name }),
    onPress: () => navigation.navigate('CustomValueForm', { id, participantIds: ids }),
  }));

/** Someone who does not attend can pay only a cancellation fee. */
export const listPaymentItems = ({ t, people, ids, state, navigation }) => {
  const canPay = person =>
    isAttending(person) || selectFeeStatus(state, person.id).cancellationFeeAmount > 0;
  const toItem = (kind, icon) => ({
    icon,
    label: t(`accounts.amountForms.${kind}.action`),
    onPress: () => navigation.navigate('AmountForm', { kind, ids, closedScreenCount: 2 }),
  });
  const refusedPerson = people.find(person => !canPay(person));
  return [
    toItem('fee', 'tag-outline'),
    {
      ...toItem('payment', 'cash-plus'),
      isDisabled: refusedPerson !== undefined,
      detail: refusedPerson && t('refusal.NOT_ATTENDING', { name: refusedPerson.name }),
    },
    people.every(hasDeclined) && toItem('cancellationFee', 'cash-clock'),
  ];
};

/**
 * The selection screen's "More actions". Each function returns menu items, given the locale and
 * `{ people, ids, state, navigation, saveAndReturn }`. An item either passes a createSelectionThunk
 * write to `saveAndReturn`, or opens a form that closes both screens, as CustomValueForm does.
 */
export const SELECTION_ACTIONS = [
  listPaymentItems,
  listParticipationItems,
  listWaitingItems,
  listCustomFieldItems,
];
