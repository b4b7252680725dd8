import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { hasOutdatedStartTimes } from '../../../domain/groups/startTimes';
import { competitionSchema } from '../../../domain/records/competition';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition, selectGroups } from '../../core/selectors';
import { updateCompetition } from '../competitionThunks';
import CompetitionFields from '../components/CompetitionFields';
import { useCompetitionForm } from '../useCompetitionForm';

const EditCompetitionScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { showDialog } = useOverlay();
  const competition = useSelector(selectCompetition);
  const groups = useSelector(selectGroups);
  const form = useCompetitionForm(competitionSchema, competition);

  const askToRecalculate = () =>
    showDialog({
      title: t('competition.recalculateTitle'),
      message: t('competition.recalculateMessage'),
      choices: [
        { value: false, label: t('competition.keepTimes'), variant: 'secondary' },
        { value: true, label: t('competition.recalculate') },
      ],
    });

  const handleSave = async values => {
    const shouldRecalculate =
      hasOutdatedStartTimes(competition, values, groups) && (await askToRecalculate());
    const isDismissed = shouldRecalculate === null;
    return isDismissed
      ? { isSaved: false }
      : dispatch(updateCompetition({ values, shouldRecalculate }));
  };

  return (
    <FormScreen title={t('competition.editTitle')} form={form} onSave={handleSave}>
      <CompetitionFields storedCurrency={competition.currency} />
    </FormScreen>
  );
};

export default EditCompetitionScreen;
