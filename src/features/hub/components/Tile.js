import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/display/Card';
import IconTile from '../../../components/display/IconTile';
import AppText from '../../../components/text/AppText';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';

const MIN_LABEL_WIDTH = 92;

const Tile = ({ routeName, icon, label, summary, needsAttention = false }) => {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card
      label={label}
      accessibilityHint={summary}
      onPress={() => navigation.navigate(routeName)}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant="detail" color={needsAttention ? 'warning' : 'secondaryText'}>
        {summary}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    padding: spacing.sm,
    // Leaves MIN_LABEL_WIDTH beside the icon on a 360 dp screen.
    paddingRight: spacing.xs,
  },
  fullWidth: { flexBasis: '100%' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  // Not flexBasis: Yoga ignores it on a row's only child that both grows and shrinks.
  label: { flex: 1, minWidth: MIN_LABEL_WIDTH },
});

export default memo(Tile);
