import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import Icon from '../display/Icon';
import AppText from './AppText';

/**
 * A row's `label` and small `icons`, above its `status`, `{ label, tone }`, and an optional `detail`.
 * Falsy icon names are skipped. With enlarged text the detail has its own line, so that the row's
 * height does not depend on the length of the status.
 */
const LabelWithStatus = ({ label, icons = [], status, detail }) => (
  <View style={styles.fill}>
    <View style={styles.line}>
      <AppText variant="bodyStrong">{label}</AppText>
      {icons.filter(Boolean).map(icon => (
        <Icon key={icon} name={icon} size={size.iconSmall} color="secondaryText" />
      ))}
    </View>
    <View style={useWindowDimensions().fontScale <= 1 && [styles.line, styles.wrapped]}>
      <AppText variant="labelStrong" color={TONES[status.tone].foreground} style={styles.text}>
        {status.label}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="detail" color="secondaryText" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xxs },
  wrapped: { flexWrap: 'wrap' },
  text: { maxWidth: '100%' },
});

export default LabelWithStatus;
