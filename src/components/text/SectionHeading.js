import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import AppText from './AppText';

const SectionHeading = ({ title }) => (
  <AppText variant="heading" role="heading" style={styles.heading}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});

export default SectionHeading;
