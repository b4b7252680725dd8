import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import RecordRow from '../../../components/list/RecordRow';
import IconText from '../../../components/text/IconText';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { isAttending } from '../../../domain/participants/attendance';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { getStatusBadge } from '../prizeOptions';
import { describeItemAndCost, summarizePeople, summarizeWinners } from '../prizeTexts';
import { deletePrize } from '../prizeThunks';
import { usePrizeMenus } from '../usePrizeMenus';
import StatusButton from './StatusButton';

const PrizeRow = ({ prize, isBeforeDate, onChooseWinners }) => {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { getMenuItems, getNextAction } = usePrizeMenus(prize, onChooseWinners);
  const { id, rankLabel, status } = prize;

  const details = describeItemAndCost(locale, prize);
  const winnersText = summarizeWinners(locale, prize);
  const absentWinners = prize.winners.filter(winner => !isAttending(winner));
  const absenceText =
    absentWinners.length > 0 &&
    t('prize.absentWinners', { names: summarizePeople(locale, absentWinners) });

  return (
    <RecordRow
      name={rankLabel}
      hint={joinDetails(getStatusBadge(t, status).label, details, winnersText, absenceText)}
      onEdit={() => navigation.navigate('PrizeForm', { id })}
      onDelete={() => dispatch(deletePrize({ id }))}
      getMenuItems={getMenuItems}
      trailing={
        <StatusButton name={rankLabel} status={status} action={getNextAction(isBeforeDate)} />
      }
    >
      <View style={styles.texts}>
        <LabelWithDetail label={rankLabel} detail={details} style={null} />
        {prize.winners.some(isAttending) && (
          <IconText icon="trophy-outline" text={winnersText} color="text" />
        )}
        {absenceText && <IconText icon="alert-outline" text={absenceText} color="warning" />}
      </View>
    </RecordRow>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
});

export default memo(PrizeRow);
