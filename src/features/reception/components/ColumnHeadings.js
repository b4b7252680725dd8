import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { CHECK_COLUMN_WIDTH } from './CheckButton';

/** Names the two columns of check boxes. It stays in view while the list scrolls. */
const ColumnHeadings = () => {
  const { t } = useLocale();
  if (useIsLargeText()) {
    return null;
  }
  return (
    <View aria-hidden style={styles.headings}>
      {[t('reception.arrived'), t('reception.paid')].map(label => (
        <AppText
          key={label}
          variant="caption"
          color="secondaryText"
          align="center"
          style={styles.heading}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
  },
  heading: { minWidth: CHECK_COLUMN_WIDTH },
});

export default ColumnHeadings;
