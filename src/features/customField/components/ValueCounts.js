import { uniqBy } from 'es-toolkit/array';
import { useSelector } from 'react-redux';
import Card from '../../../components/display/Card';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { isAttending } from '../../../domain/participants/attendance';
import { groupByCustomValue } from '../../../domain/participants/customValues';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { selectParticipants } from '../../core/selectors';
import { describeValueCount } from '../customFieldLabels';

/** Every value of `field` with its number of people: those attending, then everyone if that differs. */
const ValueCounts = ({ field }) => {
  const { t } = useLocale();
  const participants = useSelector(selectParticipants);
  const describeCounts = people =>
    joinDetails(...groupByCustomValue(people, field).map(describeValueCount));
  const sections = [
    {
      label: t('customField.attendingCounts'),
      detail: describeCounts(participants.filter(isAttending)),
    },
    { label: t('customField.allCounts'), detail: describeCounts(participants) },
  ];

  return uniqBy(sections, section => section.detail)
    .filter(section => section.detail)
    .map(section => (
      <Card key={section.label}>
        <LabelWithDetail {...section} style={null} />
      </Card>
    ));
};

export default ValueCounts;
