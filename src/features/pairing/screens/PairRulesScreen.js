import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import FloatingButton from '../../../components/controls/FloatingButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import DividedList from '../../../components/list/DividedList';
import { useLocale } from '../../../i18n/locale';
import PairRuleRow from '../components/PairRuleRow';
import { selectPairRuleViews } from '../pairingSelectors';

const renderRule = ({ item }) => <PairRuleRow rule={item} />;

const PairRulesScreen = ({ navigation }) => {
  const { t } = useLocale();
  const rules = useSelector(selectPairRuleViews);

  const handleAdd = () => navigation.navigate('PairRuleForm');

  return (
    <Screen title={t('pairing.rules')}>
      <DividedList
        data={rules}
        renderItem={renderRule}
        ListEmptyComponent={
          <EmptyState
            icon="account-multiple-outline"
            title={t('pairing.noRules')}
            message={t('pairing.noRulesMessage')}
          >
            <Button label={t('pairing.addRule')} onPress={handleAdd} />
          </EmptyState>
        }
      />
      {rules.length > 0 && <FloatingButton label={t('pairing.addRule')} onPress={handleAdd} />}
    </Screen>
  );
};

export default PairRulesScreen;
