import Button from '../../../components/controls/Button';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { NEW_PERSON } from '../../../domain/roster/planRosterImport';
import { useLocale } from '../../../i18n/locale';
import { describeValues } from '../rosterLabels';

/** Asks which of its candidates a preview `item` is. `onAnswer` gets an id or NEW_PERSON. */
const NamesakeQuestion = ({ item: { row, status, participant, candidates }, onAnswer }) => {
  const { t } = useLocale();
  const { showMenu } = useOverlay();
  const question = t('roster.whichPerson', { name: row.values.name });
  const isAnswered = status !== 'ambiguous';

  const showCandidates = () =>
    showMenu({
      title: question,
      items: [
        ...candidates.map(candidate => ({
          icon: 'account-outline',
          label: candidate.name,
          detail: describeValues(t, candidate),
          isSelected: candidate.id === participant?.id,
          onPress: () => onAnswer(candidate.id),
        })),
        {
          icon: 'account-plus-outline',
          label: t('roster.anotherPerson'),
          isSelected: status === 'new',
          onPress: () => onAnswer(NEW_PERSON),
        },
      ],
    });

  return (
    <Button
      label={isAnswered ? t('roster.changeAnswer') : question}
      icon="account-question-outline"
      variant={isAnswered ? 'text' : 'secondary'}
      isCompact
      onPress={showCandidates}
    />
  );
};

export default NamesakeQuestion;
