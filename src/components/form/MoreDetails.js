import { useContext } from 'react';
import { useLocale } from '../../i18n/locale';
import Button from '../controls/Button';
import { FormLayoutContext } from './useFieldScroll';

/** Optional fields, hidden until they are requested, linked to or invalid. They then stay. */
const MoreDetails = ({ children }) => {
  const { t } = useLocale();
  const { showsMoreDetails, showMoreDetails } = useContext(FormLayoutContext);
  if (showsMoreDetails) {
    return children;
  }
  return (
    <Button
      label={t('common.moreDetails')}
      icon="chevron-down"
      variant="text"
      onPress={showMoreDetails}
    />
  );
};

export default MoreDetails;
