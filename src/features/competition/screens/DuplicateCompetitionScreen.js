import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import AppText from '../../../components/text/AppText';
import { createBooleanField } from '../../../domain/fields/fieldSchemas';
import { competitionSchema } from '../../../domain/records/competition';
import { useLocale } from '../../../i18n/locale';
import CarryBalanceField from '../../accounts/components/CarryBalanceField';
import { selectCompetition } from '../../core/selectors';
import { duplicateCompetition } from '../competitionThunks';
import CompetitionFields from '../components/CompetitionFields';
import { useCompetitionActions } from '../useCompetitionActions';
import { useCompetitionForm } from '../useCompetitionForm';

const duplicateSchema = competitionSchema.shape({ shouldCarryBalance: createBooleanField() });

const DuplicateCompetitionScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { openNewCompetition } = useCompetitionActions();
  const source = useSelector(selectCompetition);
  const form = useCompetitionForm(duplicateSchema, { ...source, date: null, replyDeadline: null });
  const isSameCurrency = useWatch({ control: form.control, name: 'currency' }) === source.currency;
  return (
    <FormScreen
      title={t('competition.duplicateTitle')}
      form={form}
      onSave={({ shouldCarryBalance, ...values }) =>
        dispatch(
          duplicateCompetition({
            values,
            shouldCarryBalance: shouldCarryBalance && isSameCurrency,
          }),
        )
      }
      onSaved={openNewCompetition}
    >
      <AppText color="secondaryText">{t('competition.duplicateHint')}</AppText>
      {isSameCurrency && <CarryBalanceField name="shouldCarryBalance" />}
      <CompetitionFields storedCurrency={source.currency} />
    </FormScreen>
  );
};

export default DuplicateCompetitionScreen;
