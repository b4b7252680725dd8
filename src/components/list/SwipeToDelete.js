import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStyles } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import Icon from '../display/Icon';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 112;

/** Wraps a row, and calls `onDelete` after a swipe to the left. `name` identifies it in tests. */
const SwipeToDelete = ({ name, onDelete, children }) => {
  const styles = useStyles(buildStyles);
  const offsetX = useSharedValue(0);

  // A move to the right or a vertical one fails the gesture, which leaves it to the iOS back
  // gesture or the list.
  const gesture = usePanGesture({
    testID: `swipe:${name}`,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetX: ACTIVATION_DISTANCE / 2,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      offsetX.set(Math.min(0, event.translationX));
    },
    onDeactivate: event => {
      if (!event.canceled && event.translationX <= -DELETE_DISTANCE) {
        scheduleOnRN(onDelete);
      }
      offsetX.set(withTiming(0));
    },
  });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <View>
      <View style={styles.underlay}>
        <Icon name="trash-can-outline" size={size.iconLarge} color="onDanger" />
      </View>
      <GestureDetector gesture={gesture}>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
};

const buildStyles = colors => ({
  underlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: StyleSheet.hairlineWidth,
    paddingRight: spacing.xl,
    backgroundColor: colors.danger,
  },
});

export default SwipeToDelete;
