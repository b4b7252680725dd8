import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import AppText from '../../../components/text/AppText';
import { createBooleanField } from '../../../domain/fields/fieldSchemas';
import { competitionSchema } from '../../../domain/schemas/competitionSchema';
import { useLocale } from '../../../i18n/locale';
import CarryBalanceField from '../../accounts/components/CarryBalanceField';
import { selectCompetition } from '../../core/selectors';
import { duplicateCompetition } from '../competitionThunks';
import CompetitionFields from '../components/CompetitionFields';
import { useCompetitionActions } from '../useCompetitionActions';

const duplicateSchema = competitionSchema.shape({ shouldCarryBalance: createBooleanField() });

const DuplicateCompetitionScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { openNewCompetition } = useCompetitionActions();
  const source = useSelector(selectCompetition);
  const form = useRecordForm(duplicateSchema, { ...source, date: null, replyDeadline: null });
  return (
    <FormScreen
      title={t('competition.duplicateTitle')}
      form={form}
      onSave={({ shouldCarryBalance, ...values }) =>
        dispatch(duplicateCompetition({ values, shouldCarryBalance }))
      }
      onSaved={openNewCompetition}
    >
      <AppText color="secondaryText">{t('competition.duplicateHint')}</AppText>
      <CarryBalanceField name="shouldCarryBalance" />
      <CompetitionFields />
    </FormScreen>
  );
};

export default DuplicateCompetitionScreen;
