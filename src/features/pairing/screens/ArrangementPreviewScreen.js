import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import EmptyState from '../../../components/feedback/EmptyState';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import List from '../../../components/list/List';
import { DEFAULT_OBJECTIVE } from '../../../domain/pairing/planGroups';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import ArrangementSummary from '../components/ArrangementSummary';
import ObjectiveChoice from '../components/ObjectiveChoice';
import PreviewGroupCard from '../components/PreviewGroupCard';
import RuleOptions from '../components/RuleOptions';
import { describeConflict } from '../pairingLabels';
import { selectGroupingFields } from '../pairingSelectors';
import { applyArrangement } from '../pairingThunks';
import { useArrangementProposal } from '../useArrangementProposal';

const INITIAL_CARD_COUNT = 4;

const ArrangementPreviewScreen = ({ navigation }) => {
  const { t } = useLocale();
  const store = useStore();
  const [objective, setObjective] = useState(DEFAULT_OBJECTIVE);
  // Changes to the grouping rules are stored only by Apply.
  const [fields, setFields] = useState(() => selectGroupingFields(store.getState()));
  const { proposal, proposeAnother } = useArrangementProposal(objective, fields);
  const { arrangement, conflict, errorMessage, hasHistory, hasHandicaps } = proposal ?? {};

  const handleApply = () => {
    const groupingRules = Object.fromEntries(fields.map(field => [field.id, field.groupingRule]));
    if (store.dispatch(applyArrangement({ arrangement, groupingRules })).isSaved) {
      navigation.goBack();
    }
  };

  const header = (
    <View style={styles.header}>
      {hasHistory && hasHandicaps && (
        <ObjectiveChoice objective={objective} onChange={setObjective} />
      )}
      <RuleOptions fields={fields} onChangeFields={setFields} />
      {arrangement && <ArrangementSummary proposal={proposal} />}
      {errorMessage && <EmptyState icon="alert-circle-outline" title={errorMessage} />}
      {conflict && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('pairing.conflictTitle')}
          message={describeConflict(t, store.getState(), conflict)}
        >
          <Button label={t('pairing.editRules')} onPress={() => navigation.navigate('PairRules')} />
        </EmptyState>
      )}
    </View>
  );

  return (
    <Screen title={t('pairing.previewTitle')} variant="form">
      <List
        data={arrangement ?? []}
        renderItem={({ item }) => <PreviewGroupCard group={item} fields={fields} />}
        initialNumToRender={INITIAL_CARD_COUNT}
        ListHeaderComponent={header}
      />
      <Footer>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('pairing.tryAnother')}
            isDisabled={!arrangement}
            onPress={proposeAnother}
          />
          <Button label={t('pairing.apply')} isDisabled={!arrangement} onPress={handleApply} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});

export default ArrangementPreviewScreen;
