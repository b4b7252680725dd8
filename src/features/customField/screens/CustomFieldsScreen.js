import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import FloatingButton from '../../../components/controls/FloatingButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import DividedList from '../../../components/list/DividedList';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { selectCustomFields } from '../../core/selectors';
import CustomFieldRow from '../components/CustomFieldRow';

const renderField = ({ item }) => <CustomFieldRow field={item} />;

const CustomFieldsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const fields = useSelector(selectCustomFields);
  const handleAdd = () => navigation.navigate('CustomFieldForm');

  if (fields.length === 0) {
    return (
      <Screen title={t('customField.title')}>
        <ScrollArea>
          <EmptyState
            icon="table-column"
            title={t('customField.emptyTitle')}
            message={t('customField.emptyMessage')}
          >
            <Button label={t('customField.add')} onPress={handleAdd} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen title={t('customField.title')}>
      <DividedList
        data={fields}
        renderItem={renderField}
        ListHeaderComponent={
          <AppText variant="detail" color="secondaryText">
            {t('customField.listHint')}
          </AppText>
        }
      />
      <FloatingButton label={t('customField.add')} onPress={handleAdd} />
    </Screen>
  );
};

export default CustomFieldsScreen;
