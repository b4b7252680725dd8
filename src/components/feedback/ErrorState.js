import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/locale';
import Button from '../controls/Button';
import ScrollArea from '../layout/ScrollArea';
import EmptyState from './EmptyState';

/** Fills the window outside the navigator, where no Screen applies the top inset. */
const ErrorState = ({ title, message, onRetry }) => {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <ScrollArea>
        <EmptyState icon="alert-circle-outline" title={title} message={message}>
          <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
        </EmptyState>
      </ScrollArea>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default ErrorState;
