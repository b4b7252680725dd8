import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import { planDetailsChange } from '../../../domain/competition/scheduleChange';
import { createCompetitionFormSchema } from '../../../domain/records/competition';
import { useLocale } from '../../../i18n/locale';
import { selectCompetitionData } from '../../core/selectors';
import { useToday } from '../../core/useClock';
import { updateCompetition } from '../competitionThunks';
import CompetitionFields from '../components/CompetitionFields';
import { useCompetitionForm } from '../useCompetitionForm';
import { useDependentsQuestion } from '../useDependentsQuestion';

const EditCompetitionScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const today = useToday();
  const { saveChange, dependentsPanel } = useDependentsQuestion();
  const data = useSelector(selectCompetitionData);
  const { competition } = data;
  const form = useCompetitionForm(createCompetitionFormSchema(competition), competition);

  const handleSave = values =>
    saveChange(planDetailsChange(data, values, today), dependentKeys =>
      dispatch(updateCompetition({ values, dependentKeys, today })),
    );

  return (
    <FormScreen title={t('competition.editTitle')} form={form} onSave={handleSave}>
      <CompetitionFields storedCurrency={competition.currency} />
      {dependentsPanel}
    </FormScreen>
  );
};

export default EditCompetitionScreen;
