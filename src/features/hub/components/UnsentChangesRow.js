import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/list/ListRow';
import { useLocale } from '../../../i18n/locale';
import { selectHasUnsentChanges } from '../../message/messageSelectors';

const UnsentChangesRow = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasUnsentChanges = useSelector(selectHasUnsentChanges);

  if (!hasUnsentChanges) {
    return null;
  }
  return (
    <ListRow
      icon="email-alert-outline"
      label={t('hub.unsentChanges')}
      detail={t('hub.unsentChangesHint')}
      onPress={() => navigation.navigate('Message', { messageType: 'change_notice' })}
    />
  );
};

export default UnsentChangesRow;
