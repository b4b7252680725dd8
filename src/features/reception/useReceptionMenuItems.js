import { useSelector, useStore } from 'react-redux';
import { useLocale } from '../../i18n/locale';
import { useCollectionMenuItems } from '../accounts/useCollectionMenuItems';
import { selectCompetition } from '../core/selectors';
import { useFieldVisibilityMenuItem } from '../customField/useFieldVisibilityMenuItem';
import { getSheetMenuItem } from '../sheet/exportSheet';
import { RECEPTION_LIST } from './buildReceptionSheet';
import { setReceptionOrder } from './receptionThunks';

/** Returns the items of the header menu. */
export const useReceptionMenuItems = () => {
  const { t } = useLocale();
  const store = useStore();
  const order = useSelector(state => selectCompetition(state).receptionOrder);
  const collectionItems = useCollectionMenuItems();
  const fieldVisibilityItem = useFieldVisibilityMenuItem();
  const otherOrder = order === 'reading' ? 'start_time' : 'reading';

  return [
    {
      icon: 'sort',
      label: t(`reception.orders.${otherOrder}`),
      onPress: () => store.dispatch(setReceptionOrder({ receptionOrder: otherOrder })),
    },
    ...collectionItems,
    getSheetMenuItem(RECEPTION_LIST, t, store),
    fieldVisibilityItem,
  ];
};
