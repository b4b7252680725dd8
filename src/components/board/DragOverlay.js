import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import Avatar from '../display/Avatar';
import AppText from '../text/AppText';

/** The lifted `player`, drawn just above the finger. `point` is a shared value of `{ x, y }`. */
const DragOverlay = ({ player, point }) => {
  const styles = useStyles(buildStyles);
  const areaWidth = useSharedValue(0);
  const chipLayout = useSharedValue({ width: 0, height: 0 });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = point.get();
    const { width, height } = chipLayout.get();
    return {
      opacity: width > 0 ? 1 : 0,
      transform: [
        { translateX: clamp(x - width / 2, 0, areaWidth.get() - width) },
        { translateY: y - height - spacing.sm },
      ],
    };
  });

  return (
    <View
      aria-hidden
      onLayout={event => areaWidth.set(event.nativeEvent.layout.width)}
      style={styles.overlay}
    >
      <Animated.View
        testID="dragOverlay"
        onLayout={({ nativeEvent: { layout } }) =>
          chipLayout.set({ width: layout.width, height: layout.height })
        }
        style={[styles.chip, positionStyle]}
      >
        <Avatar name={player.name} isSmall />
        <AppText variant="bodyStrong" color="onAccent">
          {player.name}
        </AppText>
      </Animated.View>
    </View>
  );
};

const buildStyles = colors => ({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'flex-start', pointerEvents: 'none' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: size.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    boxShadow: `0 ${spacing.xxs}px ${spacing.sm}px ${colors.scrim}`,
  },
});

export default DragOverlay;
