import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { competitionSchema } from '../../../domain/schemas/competitionSchema';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition } from '../../core/selectors';
import { duplicateCompetition } from '../competitionSlice';
import CompetitionFields from '../components/CompetitionFields';
import { useCompetitionActions } from '../useCompetitionActions';

const DuplicateCompetitionScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { openNewCompetition } = useCompetitionActions();
  const source = useSelector(selectCompetition);
  const form = useRecordForm(competitionSchema, { ...source, date: null, replyDeadline: null });
  return (
    <FormScreen
      title={t('competition.duplicateTitle')}
      form={form}
      onSave={values => dispatch(duplicateCompetition({ values }))}
      onSaved={openNewCompetition}
    >
      <AppText color="secondaryText">{t('competition.duplicateHint')}</AppText>
      <CompetitionFields />
    </FormScreen>
  );
};

export default DuplicateCompetitionScreen;
