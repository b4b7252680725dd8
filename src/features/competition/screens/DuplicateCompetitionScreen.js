import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import AppText from '../../../components/text/AppText';
import {
  getInitialDuplicateValues,
  planDuplicateChange,
} from '../../../domain/competition/scheduleChange';
import { createBooleanField } from '../../../domain/fields/fieldSchemas';
import { createCompetitionFormSchema } from '../../../domain/records/competition';
import { useLocale } from '../../../i18n/locale';
import { selectAccounts } from '../../accounts/accountsSelectors';
import CarryBalanceField from '../../accounts/components/CarryBalanceField';
import { selectCompetitionData } from '../../core/selectors';
import { useToday } from '../../core/useClock';
import { duplicateCompetition } from '../competitionThunks';
import CompetitionFields from '../components/CompetitionFields';
import OwnFeesField from '../components/OwnFeesField';
import { useCompetitionActions } from '../useCompetitionActions';
import { useCompetitionForm } from '../useCompetitionForm';
import { useDependentsQuestion } from '../useDependentsQuestion';

const duplicateSchema = createCompetitionFormSchema().shape({
  shouldCarryBalance: createBooleanField(),
  shouldKeepOwnFees: createBooleanField(),
});

const DuplicateCompetitionScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const today = useToday();
  const { openNewCompetition } = useCompetitionActions();
  const { saveChange, dependentsPanel } = useDependentsQuestion();
  const sourceData = useSelector(selectCompetitionData);
  const { balanceAmount } = useSelector(selectAccounts);
  const source = sourceData.competition;
  const form = useCompetitionForm(duplicateSchema, {
    ...getInitialDuplicateValues(source),
    shouldCarryBalance: balanceAmount !== 0,
  });
  const isSameCurrency = useWatch({ control: form.control, name: 'currency' }) === source.currency;

  const handleSave = ({ shouldCarryBalance, shouldKeepOwnFees, ...values }) =>
    saveChange(planDuplicateChange(sourceData, values, today), dependentKeys =>
      dispatch(
        duplicateCompetition({
          values,
          dependentKeys,
          today,
          shouldCarryBalance: shouldCarryBalance && isSameCurrency,
          shouldKeepOwnFees: shouldKeepOwnFees && isSameCurrency,
        }),
      ),
    );

  return (
    <FormScreen
      title={t('competition.duplicateTitle')}
      form={form}
      onSave={handleSave}
      onSaved={openNewCompetition}
    >
      <AppText color="secondaryText">{t('competition.duplicateHint')}</AppText>
      {isSameCurrency && <CarryBalanceField name="shouldCarryBalance" />}
      {isSameCurrency && <OwnFeesField name="shouldKeepOwnFees" />}
      <CompetitionFields storedCurrency={source.currency} />
      {dependentsPanel}
    </FormScreen>
  );
};

export default DuplicateCompetitionScreen;
