import { hasSameStart } from '../../domain/groups/startEdits';
import { getGroupName, toGroupOption } from '../core/labels';

/** The item that offers the other `groupViews`, and calls `onSwap` with the chosen one. */
export const getSwapStartsMenuItem = (group, groupViews, { locale, showMenu, onSwap }) => ({
  icon: 'swap-vertical',
  label: locale.t('startTimes.swapWith'),
  onPress: () =>
    showMenu({
      title: locale.t('startTimes.swapTitle', { group: getGroupName(locale.t, group) }),
      emptyText: locale.t('startTimes.noOtherStart'),
      items: groupViews
        .filter(other => !hasSameStart(other, group))
        .map(other => ({ ...toGroupOption(locale, other), onPress: () => onSwap(other) })),
    }),
});
