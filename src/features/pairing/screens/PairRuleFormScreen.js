import { useDispatch, useSelector, useStore } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import SegmentedField from '../../../components/form/SegmentedField';
import SelectField from '../../../components/form/SelectField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { PAIR_RULE_KINDS, pairRuleSchema } from '../../../domain/records/pairRule';
import { useLocale } from '../../../i18n/locale';
import { toParticipantOptionWithAttendance } from '../../core/participantOptions';
import { selectParticipants } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { selectPairRules } from '../pairingSelectors';
import { savePairRule } from '../pairingThunks';

const PairRuleFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const store = useStore();
  const rule = useEditedRecord(selectPairRules);
  const form = useRecordForm(pairRuleSchema, rule);
  const playerOptions = useSelector(selectParticipants).map(player =>
    toParticipantOptionWithAttendance(t, store.getState(), player),
  );
  const kindOptions = PAIR_RULE_KINDS.map(kind => ({
    value: kind,
    label: t(`pairing.ruleKinds.${kind}`),
  }));

  return (
    <FormScreen
      title={rule ? t('pairing.editRule') : t('pairing.addRule')}
      form={form}
      onSave={values => dispatch(savePairRule({ id: rule?.id, values }))}
    >
      <SegmentedField name="kind" label={t('pairing.ruleKind')} options={kindOptions} />
      <SelectField
        name="firstParticipantId"
        icon="account-outline"
        label={t('pairing.firstPlayer')}
        options={playerOptions}
        isRequired
      />
      <SelectField
        name="secondParticipantId"
        icon="account-outline"
        label={t('pairing.secondPlayer')}
        options={playerOptions}
        isRequired
      />
    </FormScreen>
  );
};

export default PairRuleFormScreen;
