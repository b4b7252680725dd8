import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ChoiceCard from '../../../components/controls/ChoiceCard';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { selectSettings } from '../../core/settingsSlice';
import { LANGUAGE_SETTINGS } from '../settings';
import { changeLanguage } from '../settingsThunks';

/** Not translated, so that people find their language whichever one is showing. */
const LANGUAGE_NAMES = { ja: '日本語', en: 'English', zh: '中文' };

const LanguagePicker = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  return (
    <View role="radiogroup" style={styles.options}>
      {LANGUAGE_SETTINGS.map(language => (
        <ChoiceCard
          key={language}
          label={language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language]}
          isSelected={language === settings.language}
          onPress={() => dispatch(changeLanguage(language))}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  options: { gap: spacing.xs },
});

export default LanguagePicker;
