import { Image, Platform, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import darkIcon from '../../../assets/icons/dark.png';
import defaultIcon from '../../../assets/icons/default.png';
import greenIcon from '../../../assets/icons/green.png';
import SelectionIcon from '../../../components/controls/SelectionIcon';
import Card from '../../../components/display/Card';
import { useOverlay } from '../../../components/overlay/overlayContext';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, size, spacing } from '../../../theme/tokens';
import { ICON_VARIANTS } from '../../../utils/iconVariants';
import { selectSettings } from '../../core/settingsSlice';
import { changeIcon } from '../settingsThunks';

const ICON_IMAGES = { default: defaultIcon, green: greenIcon, dark: darkIcon };

const IconPicker = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { confirmAction } = useOverlay();
  const styles = useStyles(buildStyles);
  const { iconVariant } = useSelector(selectSettings);

  // iOS shows its own prompt. Android shows none, and closes the app.
  const confirmChange = async () =>
    Platform.OS !== 'android' ||
    confirmAction({
      title: t('settings.changeIconTitle'),
      message: t('settings.changeIconMessage'),
      confirmLabel: t('settings.changeIcon'),
    });

  const handleSelect = async variant => {
    if (variant !== iconVariant && (await confirmChange())) {
      dispatch(changeIcon(variant));
    }
  };

  return (
    <View role="radiogroup" style={styles.options}>
      {ICON_VARIANTS.map(variant => {
        const isSelected = variant === iconVariant;
        const label = t(`settings.icons.${variant}`);
        return (
          <Card
            key={variant}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => handleSelect(variant)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Image source={ICON_IMAGES[variant]} style={styles.image} />
            <AppText variant="labelStrong" align="center">
              {label}
            </AppText>
            <SelectionIcon type="radio" isSelected={isSelected} />
          </Card>
        );
      })}
    </View>
  );
};

const buildStyles = colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '28%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  image: {
    width: size.iconHero,
    height: size.iconHero,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
  },
});

export default IconPicker;
