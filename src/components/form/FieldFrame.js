import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { spacing } from '../../theme/tokens';
import AppText from '../text/AppText';
import { useFieldRef } from './useFieldScroll';

/** The label, hint and validation message around a control. `error` is react-hook-form's. */
const FieldFrame = ({
  name,
  label,
  hint,
  isRequired = false,
  isLabelHidden = false,
  error,
  accessory,
  children,
}) => {
  const fieldRef = useFieldRef(name);
  const { t } = useLocale();
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labels}>
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
          {isRequired && (
            <AppText variant="caption" color="accentText">
              {t('common.required')}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.control}>{children}</View>
        {accessory}
      </View>
      {error && (
        <AppText variant="detail" color="error" role="alert" aria-live="polite">
          {t(`validation.${error.message.code}`, error.message.parameters)}
        </AppText>
      )}
      {Boolean(hint) && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  control: { flex: 1 },
});

export default FieldFrame;
