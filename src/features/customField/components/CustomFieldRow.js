import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import RecordRow from '../../../components/list/RecordRow';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { isAttending } from '../../../domain/participants/attendance';
import { getCustomValue } from '../../../domain/participants/customValues';
import { useLocale } from '../../../i18n/locale';
import { joinLines } from '../../../utils/plainText';
import { joinDetails } from '../../core/labels';
import { selectParticipants } from '../../core/selectors';
import { listValueCounts } from '../customFieldLabels';
import { clearCustomField, deleteCustomField } from '../customFieldThunks';
import { VISIBILITY_FLAGS } from '../visibilityFlags';

const MAX_LISTED_VALUE_COUNT = 6;

const CustomFieldRow = ({ field }) => {
  const { t, formatList } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const participants = useSelector(selectParticipants);
  const { id, name } = field;

  const valueCounts = listValueCounts(participants.filter(isAttending), field);
  const otherCount = valueCounts.length - MAX_LISTED_VALUE_COUNT;
  const visibility = VISIBILITY_FLAGS.filter(flag => field[flag]).map(flag =>
    t(`customField.places.${flag}`),
  );
  const detail = joinLines(
    joinDetails(
      ...valueCounts.slice(0, MAX_LISTED_VALUE_COUNT),
      otherCount > 0 && t('hub.moreNotices', { count: otherCount }),
    ),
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
