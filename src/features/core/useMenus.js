import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';

/**
 * Returns the memoised result of `createMenus({ store, locale, navigation, showMenu })`. Its menus
 * read `store` when they open, so the calling component does not subscribe to what they list.
 */
export const useMenus = createMenus => {
  const store = useStore();
  const locale = useLocale();
  const navigation = useNavigation();
  const { showMenu } = useOverlay();

  return useMemo(
    () => createMenus({ store, locale, navigation, showMenu }),
    [createMenus, store, locale, navigation, showMenu],
  );
};
