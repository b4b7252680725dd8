import { StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import VirtualList from '../../../components/list/VirtualList';
import BottomPanel from '../../../components/overlay/BottomPanel';
import AppText from '../../../components/text/AppText';
import { hasLetter } from '../../../domain/roster/names';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { toExcerpt } from '../rosterLabels';

const IgnoredLinesPanel = ({ roster, onAddName, onDismiss }) => {
  const { t } = useLocale();

  const renderLine = ({ item: line }) => {
    const { lineNumber, reason } = line;
    const text = toExcerpt(line.text);
    return (
      <View style={styles.line}>
        <View style={styles.text}>
          <AppText>{text}</AppText>
          <AppText variant="detail" color="secondaryText">
            {joinDetails(
              t('roster.lineNumber', { lineNumber }),
              t(`roster.ignoredReasons.${reason}`),
            )}
          </AppText>
        </View>
        {reason === 'noName' && hasLetter(text) && (
          <Button
            label={t('roster.addAsName')}
            aria-label={`${text}: ${t('roster.addAsName')}`}
            variant="secondary"
            isCompact
            onPress={() => onAddName(lineNumber)}
          />
        )}
      </View>
    );
  };

  return (
    <BottomPanel title={t('roster.ignoredLines')} onDismiss={onDismiss}>
      <VirtualList data={roster.ignoredLines} renderItem={renderLine} />
    </BottomPanel>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: '50%' },
});

export default IgnoredLinesPanel;
