import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import ChoiceCard from '../../../components/controls/ChoiceCard';
import ListRow from '../../../components/list/ListRow';
import BottomPanel from '../../../components/overlay/BottomPanel';
import { DEFAULT_OBJECTIVE, OBJECTIVES } from '../../../domain/pairing/planGroups';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { selectPairRules } from '../pairingSelectors';
import { useArrangementRequest } from '../useArrangementRequest';

const ArrangePanel = ({ onDismiss }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const requestArrangement = useArrangementRequest();
  const ruleCount = useSelector(selectPairRules).length;
  const [objective, setObjective] = useState(DEFAULT_OBJECTIVE);

  const handlePreview = () => {
    onDismiss();
    const proposal = requestArrangement({ objective });
    if (proposal) {
      navigation.navigate('ArrangementPreview', { objective, ...proposal });
    }
  };

  // A panel covers every screen, so it hides while the rules are open and keeps its choice.
  if (!isFocused) {
    return null;
  }
  return (
    <BottomPanel
      title={t('pairing.arrangeTitle')}
      onDismiss={onDismiss}
      footer={<Button label={t('pairing.preview')} onPress={handlePreview} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {OBJECTIVES.map(option => (
          <ChoiceCard
            key={option}
            label={t(`pairing.objectives.${option}`)}
            detail={t(`pairing.objectiveHints.${option}`)}
            isSelected={option === objective}
            onPress={() => setObjective(option)}
          />
        ))}
        <ListRow
          icon="account-multiple-outline"
          label={t('pairing.rules')}
          detail={
            ruleCount === 0 ? t('pairing.noRules') : t('pairing.ruleCount', { count: ruleCount })
          }
          onPress={() => navigation.navigate('PairRules')}
        />
      </ScrollView>
    </BottomPanel>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

export default ArrangePanel;
