import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import Badge from '../../../components/display/Badge';
import RecordCard from '../../../components/list/RecordCard';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { getNextPrizeStatus } from '../../../domain/prizes/prizes';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { getStatusBadge } from '../prizeOptions';
import { deletePrize } from '../prizeThunks';
import { usePrizeMenus } from '../usePrizeMenus';

const PrizeCard = ({ prize }) => {
  const { t, formatAmount } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const styles = useStyles(buildStyles);
  const { updateField, showWinnerMenu, getMenuItems } = usePrizeMenus(prize);
  const { id, rankLabel, itemName, costAmount, status, winnerName } = prize;
  const badge = getStatusBadge(t, status);
  const nextStatus = getNextPrizeStatus(status);
  const cost = costAmount === 0 ? t('prize.free') : costAmount && formatAmount(costAmount);
  const details = joinDetails(itemName, cost);

  const shortcuts = [
    nextStatus && {
      icon: 'check',
      label: t(`prize.markAs.${nextStatus}`),
      onPress: () => updateField('status', nextStatus),
    },
    !winnerName && {
      icon: 'account-star-outline',
      label: t('prize.chooseWinner'),
      onPress: showWinnerMenu,
    },
  ].filter(Boolean);

  const footer = shortcuts.length > 0 && (
    <View style={styles.shortcuts}>
      {shortcuts.map(shortcut => (
        <Button
          key={shortcut.icon}
          variant="text"
          isCompact
          aria-label={`${rankLabel}: ${shortcut.label}`}
          {...shortcut}
        />
      ))}
    </View>
  );

  return (
    <RecordCard
      name={rankLabel}
      hint={joinDetails(badge.label, details, winnerName)}
      onEdit={() => navigation.navigate('PrizeForm', { id })}
      onDelete={() => dispatch(deletePrize({ id }))}
      getMenuItems={getMenuItems}
      footer={footer}
    >
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {rankLabel}
          </AppText>
          <Badge {...badge} />
        </View>
        {details !== '' && <IconText icon="gift-outline" text={details} />}
        {winnerName && <IconText icon="trophy-outline" text={winnerName} color="text" />}
      </View>
    </RecordCard>
  );
};

const buildStyles = colors => ({
  text: { flex: 1, gap: spacing.xxs },
  title: { maxWidth: '100%' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
    marginBottom: -spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});

export default memo(PrizeCard);
