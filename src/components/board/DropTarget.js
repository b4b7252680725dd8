import { useContext, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedStyle } from 'react-native-reanimated';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import Badge from '../display/Badge';
import { DragContext, TargetIdContext } from './dragContext';

const OUTLINE_WIDTH = 3;

/** A view that is outlined while a player from another target is dragged over it. */
const DropTarget = ({ targetId, isFull = false, borderRadius, children, ...viewProps }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const { drag, hoveredTargetId, registerTarget } = useContext(DragContext);
  const viewRef = useAnimatedRef();

  useLayoutEffect(() => registerTarget(targetId, viewRef), [registerTarget, targetId, viewRef]);

  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: hoveredTargetId.get() === targetId && drag.get()?.sourceId !== targetId ? 1 : 0,
  }));

  return (
    <View ref={viewRef} collapsable={false} {...viewProps}>
      <TargetIdContext value={targetId}>{children}</TargetIdContext>
      <Animated.View
        testID="dropHighlight"
        aria-hidden
        style={[styles.highlight, isFull && styles.full, { borderRadius }, visibilityStyle]}
      >
        {isFull && <Badge label={t('common.full')} tone="error" />}
      </Animated.View>
    </View>
  );
};

const buildStyles = colors => ({
  highlight: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.success,
    pointerEvents: 'none',
  },
  full: { borderColor: colors.error, backgroundColor: colors.scrim },
});

export default DropTarget;
