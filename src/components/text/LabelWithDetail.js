import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** A row's `label` above an optional `detail`. Without `style`, it fills the row's free width. */
const LabelWithDetail = ({ label, detail, isDestructive = false, style = styles.fill }) => (
  <View style={style}>
    <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
      {label}
    </AppText>
    {Boolean(detail) && (
      <AppText variant="detail" color="secondaryText">
        {detail}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default LabelWithDetail;
