import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import LinkCard from '../../../components/list/LinkCard';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { selectPairRules } from '../pairingSelectors';
import GroupingRulePill from './GroupingRulePill';

/** The link to the pair rules and, when there are custom `fields`, their grouping rules. */
const RuleOptions = ({ fields, onChangeFields }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const ruleCount = useSelector(selectPairRules).length;
  return (
    <>
      {fields.length > 0 && (
        <View style={styles.pills}>
          <GroupingRulePill
            groupingRule="together"
            fields={fields}
            onChangeFields={onChangeFields}
          />
          <GroupingRulePill groupingRule="spread" fields={fields} onChangeFields={onChangeFields} />
        </View>
      )}
      <LinkCard
        icon="account-multiple-outline"
        label={t('pairing.rules')}
        detail={ruleCount === 0 ? undefined : t('pairing.ruleCount', { count: ruleCount })}
        onPress={() => navigation.navigate('PairRules')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
});

export default RuleOptions;
