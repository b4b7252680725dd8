import { Pressable, StyleSheet } from 'react-native';
import { ignoreRepeatedPress } from './ignoreRepeatedPress';

/**
 * The base of every control. `label` is its accessibility label. `actions`, an array of
 * `{ label, onPress }`, gives screen readers an alternative to gestures.
 */
const Touchable = ({
  label,
  role = 'button',
  actions,
  isDisabled = false,
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    onPress={ignoreRepeatedPress(onPress, isRepeatable)}
    accessibilityActions={actions?.map(action => ({ name: action.label, label: action.label }))}
    onAccessibilityAction={({ nativeEvent }) =>
      actions?.find(action => action.label === nativeEvent.actionName)?.onPress()
    }
    style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
