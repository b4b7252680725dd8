import { getVacancyBadge } from '../../components/board/getVacancyBadge';
import { owesMoney } from '../../domain/accounts/fees';
import { GROUP_CAPACITY } from '../../domain/rules/limits';
import { selectFeeStatus } from '../accounts/accountsSelectors';
import { createPaymentMenus } from '../accounts/usePaymentMenus';
import { getParticipationLabel, toGroupOption } from '../core/labels';
import { selectGroups, selectGroupViews, selectUngroupedPlayers } from '../core/selectors';
import { useMenus } from '../core/useMenus';
import { selectUsesParticipation } from '../participant/participantSelectors';
import { setParticipation } from '../participant/participantThunks';
import { addWalkIn, assignWalkIn, markNoShow } from './receptionThunks';

/** For a menu item that leaves things as they are: the menu closes by itself. */
const doNothing = () => {};

const createReceptionMenus = context => {
  const { store, locale, showMenu } = context;
  const { t } = locale;
  const { dispatch, getState } = store;
  const { listPaymentItems } = createPaymentMenus(context);

  const showGroupMenu = ({ id, name }) => {
    const groups = selectGroupViews(getState());
    const openGroups = groups.filter(({ members }) => members.length < GROUP_CAPACITY);
    showMenu({
      title: t('reception.chooseGroup', { name }),
      items: [
        ...openGroups.map(group => ({
          ...toGroupOption(locale, group),
          icon: 'golf',
          badge: getVacancyBadge(t, GROUP_CAPACITY - group.members.length),
          onPress: () => dispatch(assignWalkIn({ participantId: id, groupId: group.id })),
        })),
        {
          icon: 'clock-outline',
          label: t('reception.assignLater'),
          detail: groups.length > 0 && openGroups.length === 0 && t('reception.groupsFull'),
          onPress: doNothing,
        },
        {
          icon: 'silverware-fork-knife',
          label: getParticipationLabel(t, 'party_only'),
          onPress: () =>
            dispatch(setParticipation({ ids: [id], values: { participation: 'party_only' } })),
        },
      ],
    });
  };

  /** `person` is `{ id }` for someone on the list, or `{ values }`. Returns whether it was saved. */
  const checkInWalkIn = person => {
    const { isSaved, result: id } = dispatch(addWalkIn(person));
    const state = getState();
    const player = selectUngroupedPlayers(state).find(candidate => candidate.id === id);
    if (player && (selectGroups(state).length > 0 || selectUsesParticipation(state))) {
      showGroupMenu(player);
    }
    return isSaved;
  };

  const handleNoShow = ({ id, name, feeAmount, paidAmount }) => {
    const { isSaved } = dispatch(markNoShow({ id }));
    if (isSaved && (paidAmount > 0 || feeAmount > 0)) {
      const status = selectFeeStatus(getState(), id);
      const isSettled = paidAmount === 0 && !owesMoney(status);
      showMenu({
        title: t('reception.noShowQuestion', { name }),
        items: [
          ...listPaymentItems(status),
          isSettled
            ? { icon: 'cash-off', label: t('reception.chargeNothing'), onPress: doNothing }
            : { icon: 'clock-outline', label: t('reception.decideLater'), onPress: doNothing },
        ],
      });
    }
  };

  const showAttendeeMenu = status =>
    showMenu({
      title: status.name,
      items: [
        {
          icon: 'account-off-outline',
          label: t('reception.didNotCome'),
          onPress: () => handleNoShow(status),
        },
        ...listPaymentItems(status),
      ],
    });

  const showAbsenteeMenu = status =>
    showMenu({
      title: status.name,
      items: [
        status.participantId && {
          icon: 'account-plus-outline',
          label: t('reception.addListedWalkIn'),
          onPress: () => checkInWalkIn({ id: status.id }),
        },
        ...listPaymentItems(status),
      ],
    });

  return { checkInWalkIn, showAttendeeMenu, showAbsenteeMenu };
};

export const useReceptionMenus = () => useMenus(createReceptionMenus);
