import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import LinkCard from '../../../components/list/LinkCard';
import AppText from '../../../components/text/AppText';
import { OBJECTIVES } from '../../../domain/pairing/planGroups';
import { useLocale } from '../../../i18n/locale';
import { selectPairRules } from '../pairingSelectors';

const ArrangementOptions = ({ objective, onChangeObjective }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const ruleCount = useSelector(selectPairRules).length;
  return (
    <>
      <SegmentedControl
        options={OBJECTIVES.map(value => ({ value, label: t(`pairing.objectives.${value}`) }))}
        value={objective}
        onChange={onChangeObjective}
      />
      <AppText variant="detail" color="secondaryText">
        {t(`pairing.objectiveHints.${objective}`)}
      </AppText>
      <LinkCard
        icon="account-multiple-outline"
        label={t('pairing.rules')}
        detail={ruleCount === 0 ? undefined : t('pairing.ruleCount', { count: ruleCount })}
        onPress={() => navigation.navigate('PairRules')}
      />
    </>
  );
};

export default ArrangementOptions;
