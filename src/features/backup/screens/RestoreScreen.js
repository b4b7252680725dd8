import { Platform, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import Card from '../../../components/display/Card';
import IconTile from '../../../components/display/IconTile';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import AppText from '../../../components/text/AppText';
import SectionHeading from '../../../components/text/SectionHeading';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { readClipboard } from '../../core/deviceActions';

const RestoreScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const steps = [
    t('backup.stepFind'),
    Platform.OS === 'android' ? t('backup.stepOpenAndroid') : t('backup.stepOpenIos'),
    t('backup.stepConfirm'),
  ];

  const handlePaste = async () => {
    const text = await dispatch(readClipboard());
    if (text !== null) {
      navigation.navigate('ImportBackup', { source: { type: 'text', text } });
    }
  };

  return (
    <Screen title={t('backup.restore')}>
      <ScrollArea>
        <SectionHeading title={t('backup.fromFile')} />
        {steps.map((step, index) => (
          <Card key={step} style={styles.step}>
            <IconTile icon={`numeric-${index + 1}-circle`} />
            <AppText>{step}</AppText>
          </Card>
        ))}
        <SectionHeading title={t('backup.fromClipboard')} />
        <AppText color="secondaryText">{t('backup.fromClipboardHint')}</AppText>
        <Button
          label={t('backup.paste')}
          icon="content-paste"
          variant="secondary"
          onPress={handlePaste}
        />
      </ScrollArea>
    </Screen>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default RestoreScreen;
