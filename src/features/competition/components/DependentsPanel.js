import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import ChoiceRow from '../../../components/controls/ChoiceRow';
import DividedCard from '../../../components/list/DividedCard';
import BottomPanel from '../../../components/overlay/BottomPanel';
import AppText from '../../../components/text/AppText';
import { hasKeptStartTimes } from '../../../domain/competition/dependents';
import { hasLateDeadline } from '../../../domain/records/competition';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { describeShifts, listSkippedLines } from '../dependentTexts';

/** Asks which of `dependents` follow the schedule `change`. */
const DependentsPanel = ({ dependents, change, onConfirm, onDismiss }) => {
  const locale = useLocale();
  const { t } = locale;
  const isLargeText = useIsLargeText();
  const { data } = change;
  const choices = dependents.filter(({ shifts }) => shifts.length > 0);
  const offeredKeys = choices.map(({ key }) => key);
  const [selectedKeys, setSelectedKeys] = useState(offeredKeys);
  const skippedLines = listSkippedLines(locale, dependents, data);
  const keepsLateDeadline =
    hasLateDeadline(data.competition) &&
    offeredKeys.includes('replyDeadline') &&
    !selectedKeys.includes('replyDeadline');

  const footer = (
    <View style={styles.footer}>
      {keepsLateDeadline && (
        <AppText variant="detail" color="error" role="alert" aria-live="polite">
          {t('validation.lateDeadline')}
        </AppText>
      )}
      <Button
        label={t('reschedule.save')}
        isDisabled={keepsLateDeadline}
        onPress={() => onConfirm(selectedKeys)}
      />
    </View>
  );

  return (
    <BottomPanel title={t('reschedule.title')} footer={footer} onDismiss={onDismiss}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {skippedLines.length > 0 && (
          <AppText variant="detail" color="error">
            {[t('reschedule.skipped'), ...skippedLines].join('\n')}
          </AppText>
        )}
        {choices.length > 0 && (
          <DividedCard>
            {choices.map(dependent => (
              <ChoiceRow
                key={dependent.key}
                role="checkbox"
                label={t(`reschedule.dependents.${dependent.key}`)}
                detail={describeShifts(locale, dependent, { data, isLargeText })}
                isSelected={selectedKeys.includes(dependent.key)}
                onPress={() => setSelectedKeys(keys => xor(keys, [dependent.key]))}
              />
            ))}
          </DividedCard>
        )}
        {hasKeptStartTimes(change) && (
          <AppText variant="detail" color="secondaryText">
            {t('reschedule.overridesStay')}
          </AppText>
        )}
      </ScrollView>
    </BottomPanel>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  footer: { gap: spacing.xs },
});

export default DependentsPanel;
