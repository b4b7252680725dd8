import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { createCompetitionFormSchema } from '../../../domain/records/competition';
import { useLocale } from '../../../i18n/locale';
import { selectLatestCurrency } from '../competitionListSlice';
import { createCompetition } from '../competitionThunks';
import CompetitionFields from '../components/CompetitionFields';
import { useCompetitionActions } from '../useCompetitionActions';

const newCompetitionSchema = createCompetitionFormSchema();

const NewCompetitionScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { openNewCompetition } = useCompetitionActions();
  const form = useRecordForm(newCompetitionSchema, { currency: useSelector(selectLatestCurrency) });
  return (
    <FormScreen
      title={t('competition.newTitle')}
      form={form}
      onSave={values => dispatch(createCompetition({ values }))}
      onSaved={openNewCompetition}
    >
      <CompetitionFields />
    </FormScreen>
  );
};

export default NewCompetitionScreen;
