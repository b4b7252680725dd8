import { useSelector } from 'react-redux';
import Pill from '../../../components/controls/Pill';
import PillBar from '../../../components/controls/PillBar';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { selectCompetitions } from '../../competition/competitionListSlice';
import { selectCompetition } from '../../core/selectors';

/** Chooses the competition `sourceId` whose people are listed, or null for all. Absent without a choice. */
const SourceCompetitionPicker = ({ sourceId, onChange }) => {
  const { t, formatDate } = useLocale();
  const { showMenu } = useOverlay();
  const openId = useSelector(selectCompetition).id;
  const competitions = useSelector(selectCompetitions).filter(
    ({ id, participantCount }) => id !== openId && participantCount > 0,
  );
  if (competitions.length < 2) {
    return null;
  }

  const options = [
    { id: null, label: t('participant.allCompetitions') },
    ...competitions
      .reverse()
      .map(({ id, name, date }) => ({ id, label: name, detail: formatDate(date) })),
  ];
  const { label } = options.find(({ id }) => id === sourceId);

  const handlePress = () =>
    showMenu({
      title: t('participant.chooseCompetition'),
      items: options.map(({ id, ...option }) => ({
        ...option,
        isSelected: id === sourceId,
        onPress: () => onChange(id),
      })),
    });

  return (
    <PillBar>
      <Pill
        icon="chevron-down"
        label={label}
        accessibilityHint={t('participant.chooseCompetition')}
        onPress={handlePress}
      />
    </PillBar>
  );
};

export default SourceCompetitionPicker;
