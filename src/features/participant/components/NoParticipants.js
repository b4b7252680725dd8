import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import { useLocale } from '../../../i18n/locale';
import { selectCompetitions } from '../../competition/competitionListSlice';
import { selectCompetition } from '../../core/selectors';

const selectHasOtherCompetitions = state =>
  selectCompetitions(state).some(({ id }) => id !== selectCompetition(state).id);

const NoParticipants = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasOtherCompetitions = useSelector(selectHasOtherCompetitions);
  return (
    <EmptyState
      icon="account-group-outline"
      title={t('participant.emptyTitle')}
      message={t('participant.emptyMessage')}
    >
      <Button label={t('participant.add')} onPress={() => navigation.navigate('ParticipantForm')} />
      <Button
        label={t('roster.paste')}
        icon="content-paste"
        variant="secondary"
        onPress={() => navigation.navigate('PasteRoster')}
      />
      {hasOtherCompetitions && (
        <Button
          label={t('roster.addFromPast')}
          icon="history"
          variant="secondary"
          onPress={() => navigation.navigate('EarlierPeople')}
        />
      )}
    </EmptyState>
  );
};

export default NoParticipants;
