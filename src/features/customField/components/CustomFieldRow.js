import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import RecordRow from '../../../components/list/RecordRow';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { isAttending } from '../../../domain/participants/attendance';
import {
  areIndividualValues,
  getCustomValue,
  groupByCustomValue,
} from '../../../domain/participants/customValues';
import { useLocale } from '../../../i18n/locale';
import { joinLines } from '../../../utils/plainText';
import { joinDetails } from '../../core/labels';
import { selectParticipants } from '../../core/selectors';
import { describeValueCount } from '../customFieldLabels';
import { clearCustomField, deleteCustomField } from '../customFieldThunks';
import { VISIBILITY_FLAGS } from '../visibilityFlags';

const MAX_LISTED_VALUE_COUNT = 6;

const summarizeValues = (t, groups) => {
  if (areIndividualValues(groups)) {
    return t('customField.distinctValues', { total: groups.length });
  }
  const otherCount = groups.length - MAX_LISTED_VALUE_COUNT;
  return joinDetails(
    ...groups.slice(0, MAX_LISTED_VALUE_COUNT).map(describeValueCount),
    otherCount > 0 && t('hub.moreNotices', { count: otherCount }),
  );
};

const CustomFieldRow = ({ field }) => {
  const { t, formatList } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const participants = useSelector(selectParticipants);
  const { id, name } = field;

  const visibility = VISIBILITY_FLAGS.filter(flag => field[flag]).map(flag =>
    t(`customField.places.${flag}`),
  );
  const detail = joinLines(
    summarizeValues(t, groupByCustomValue(participants.filter(isAttending), field)),
    visibility.length > 0
      ? t('customField.shownOn', { places: formatList(visibility) })
      : t('customField.private'),
  );

  const getMenuItems = () => [
    {
      icon: 'eraser',
      label: t('customField.clear'),
      isDisabled: participants.every(participant => getCustomValue(participant, field) === null),
      onPress: () => dispatch(clearCustomField({ id })),
    },
  ];

  return (
    <RecordRow
      name={name}
      hint={detail}
      onEdit={() => navigation.navigate('CustomFieldForm', { id })}
      onDelete={() => dispatch(deleteCustomField({ id }))}
      getMenuItems={getMenuItems}
    >
      <LabelWithDetail label={name} detail={detail} />
    </RecordRow>
  );
};

export default memo(CustomFieldRow);
