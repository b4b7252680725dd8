import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from './AppText';

const MAX_FULL_SIZE_FONT_SCALE = 1.5;

/** The title of a screen or panel. It does not scroll, so with large text it takes a small variant. */
const BarTitle = ({ variant, ...textProps }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <AppText
      role="heading"
      variant={fontScale > MAX_FULL_SIZE_FONT_SCALE ? 'labelStrong' : variant}
      style={styles.title}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
});

export default BarTitle;
