import { useState } from 'react';
import { useLocale } from '../../i18n/locale';
import Button from '../controls/Button';

/** Optional fields, hidden until requested. They then stay, so no validation message is hidden. */
const MoreDetails = ({ isInitiallyExpanded = false, children }) => {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (isExpanded) {
    return children;
  }
  return (
    <Button
      label={t('common.moreDetails')}
      icon="chevron-down"
      variant="text"
      onPress={() => setIsExpanded(true)}
    />
  );
};

export default MoreDetails;
