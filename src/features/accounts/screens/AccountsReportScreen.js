import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Footer from '../../../components/Footer';
import Screen from '../../../components/Screen';
import ScrollArea from '../../../components/ScrollArea';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { copyText, shareText } from '../../core/deviceActions';
import { selectCompetitionData } from '../../core/selectors';
import { useToday } from '../../core/useClock';
import { exportSheet } from '../../sheet/exportSheet';
import { buildReportSheet, composeReportText } from '../accountsReport';

const AccountsReportScreen = () => {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles(buildStyles);
  const dispatch = useDispatch();
  const today = useToday();
  const data = useSelector(selectCompetitionData);
  const text = composeReportText(data, locale, today);
  const subject = t('accounts.text.subject', { name: data.competition.name });

  const handleExport = () => dispatch(exportSheet(() => buildReportSheet(data, locale, today)));

  return (
    <Screen title={t('accounts.report')}>
      <ScrollArea>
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
