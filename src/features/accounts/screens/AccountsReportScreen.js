import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import Card from '../../../components/display/Card';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { copyText, shareText } from '../../core/deviceActions';
import { selectCompetitionData } from '../../core/selectors';
import { useToday } from '../../core/useClock';
import { exportSheet } from '../../sheet/exportSheet';
import { ACCOUNTS_REPORT, composeReportSubject, composeReportText } from '../accountsReport';
import SourceBalanceOffer from '../components/SourceBalanceOffer';

const AccountsReportScreen = () => {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles(buildStyles);
  const dispatch = useDispatch();
  const today = useToday();
  const data = useSelector(selectCompetitionData);
  const text = composeReportText(data, locale, today);
  const subject = composeReportSubject(data, locale, today);

  const handleExport = () => dispatch(exportSheet(ACCOUNTS_REPORT.buildSheet));

  return (
    <Screen title={t('accounts.report')}>
      <ScrollArea>
        <SourceBalanceOffer />
        <Card style={styles.preview}>
          <AppText selectable>{text}</AppText>
        </Card>
      </ScrollArea>
      <Footer>
        <ButtonRow>
          <Button label={t('accounts.pdf')} variant="secondary" onPress={handleExport} />
          <Button
            label={t('common.copy')}
            variant="secondary"
            onPress={() => dispatch(copyText(text))}
          />
          <Button
            label={t('common.share')}
            onPress={() => dispatch(shareText({ subject, text }))}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
};

const buildStyles = colors => ({
  preview: { backgroundColor: colors.raisedSurface },
});

export default AccountsReportScreen;
