import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { spacing } from '../../theme/tokens';
import AppText from '../text/AppText';
import { DragContext } from './dragContext';

const DROP_AREA_HEIGHT = 72;

/** The content of a tray without players: one line, which grows into a drop area during a drag. */
const EmptyTray = ({ title }) => {
  const { drag } = useContext(DragContext);
  const heightStyle = useAnimatedStyle(() => ({
    minHeight: drag.get() === null ? 0 : DROP_AREA_HEIGHT,
  }));
  return (
    <Animated.View style={[styles.line, heightStyle]}>
      <AppText variant="detail" color="secondaryText" align="center">
        {title}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  line: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
});

export default EmptyTray;
