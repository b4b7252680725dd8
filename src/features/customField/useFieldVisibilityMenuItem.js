import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useLocale } from '../../i18n/locale';
import { selectHasCustomFields } from '../core/selectors';

/** Returns the menu item that leads to what rows and sheets show, or false without custom fields. */
export const useFieldVisibilityMenuItem = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasFields = useSelector(selectHasCustomFields);

  return (
    hasFields && {
      icon: 'table-column',
      label: t('customField.chooseVisible'),
      onPress: () => navigation.navigate('CustomFields'),
    }
  );
};
