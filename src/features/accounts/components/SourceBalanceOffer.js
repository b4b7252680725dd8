import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import Card from '../../../components/display/Card';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition } from '../../core/selectors';
import { acceptSourceBalance, declineSourceBalance } from '../accountsThunks';
import { useChangedBalanceSource } from '../useChangedBalanceSource';

/** Offers to update the amount brought forward after the earlier competition's balance has changed. */
const SourceBalanceOffer = () => {
  const { t, formatAmount, formatDate } = useLocale();
  const dispatch = useDispatch();
  const { broughtForwardAmount } = useSelector(selectCompetition);
  const source = useChangedBalanceSource();
  if (source === null) {
    return null;
  }
  const amount = formatAmount(source.balanceAmount);

  return (
    <Card>
      <AppText variant="bodyStrong" color="warning">
        {t('accounts.sourceBalance.title')}
      </AppText>
      <AppText variant="detail">
        {t('accounts.sourceBalance.message', {
          name: source.name,
          date: formatDate(source.date),
          amount,
        })}
      </AppText>
      <ButtonRow>
        <Button
          label={t('accounts.sourceBalance.keep', { amount: formatAmount(broughtForwardAmount) })}
          variant="secondary"
          isCompact
          onPress={() => dispatch(declineSourceBalance({ source }))}
        />
        <Button
          label={t('accounts.sourceBalance.update', { amount })}
          isCompact
          onPress={() => dispatch(acceptSourceBalance({ source }))}
        />
      </ButtonRow>
    </Card>
  );
};

export default SourceBalanceOffer;
