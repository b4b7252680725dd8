import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { releasePassengers } from '../carThunks';

/** Takes the driver's row in a driverless car. */
const NoDriverNotice = ({ car, onChooseDriver }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const dispatch = useDispatch();
  return (
    <View style={styles.notice}>
      <IconText icon="alert-outline" color="warning" text={t('car.noDriver')} />
      <ButtonRow>
        <Button isCompact label={t('car.chooseDriver')} onPress={onChooseDriver} />
        {car.passengers.length > 0 && (
          <Button
            isCompact
            variant="secondary"
            label={t('car.release')}
            onPress={() => dispatch(releasePassengers({ id: car.id }))}
          />
        )}
      </ButtonRow>
    </View>
  );
};

const buildStyles = colors => ({
  notice: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.warningTint,
  },
});

export default NoDriverNotice;
