import { memo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/display/Icon';
import FieldFrame from '../../../components/form/FieldFrame';
import Input, { buildInputStyles } from '../../../components/form/Input';
import { getKeyboardProps } from '../../../components/form/TextField';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { size, spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { getStartTimeFieldName } from './startTimeFields';

/** The time input holds only an override. While it is empty, it shows the calculated time. */
const StartRow = ({
  index,
  inputKey,
  groupName,
  teeName,
  startTime,
  overrideText,
  isTeeOverridden,
  isStartTimeOverridden,
  isLast,
  onPressTee,
  onPressMenu,
}) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const inputStyles = useStyles(buildInputStyles);
  const isLargeText = useIsLargeText();
  const name = getStartTimeFieldName(index);
  const { field, fieldState } = useController({ name });

  return (
    <FieldFrame name={name} error={fieldState.error} isLabelHidden>
      <View style={styles.row}>
        <View style={isLargeText ? styles.fullLine : styles.title}>
          <AppText variant="bodyStrong">{groupName}</AppText>
          {overrideText && (
            <AppText variant="caption" color="accentText">
              {overrideText}
            </AppText>
          )}
        </View>
        <Touchable
          label={t('startTimes.teeOf', { group: groupName })}
          aria-valuetext={teeName}
          onPress={() => onPressTee(index)}
          style={[inputStyles.box, styles.tee, isTeeOverridden && styles.overridden]}
        >
          <AppText variant="label">{teeName}</AppText>
          <Icon name="chevron-down" size={size.iconSmall} color="secondaryText" />
        </Touchable>
        <Input
          key={inputKey}
          label={t('startTimes.timeOf', { group: groupName })}
          initialText={field.value ?? ''}
          placeholder={startTime ?? '--:--'}
          selectTextOnFocus
          hasError={fieldState.invalid}
          onChangeText={text => field.onChange(text === '' ? null : text)}
          style={[styles.time, isStartTimeOverridden && styles.overridden]}
          {...getKeyboardProps(t, 'integer', isLast)}
        />
        <IconButton
          icon="dots-vertical"
          color="secondaryText"
          label={t('common.menuFor', { name: groupName })}
          onPress={() => onPressMenu(index)}
        />
      </View>
    </FieldFrame>
  );
};

const buildStyles = colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xxs },
  fullLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  title: { flex: 7 },
  tee: {
    flex: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  time: { flex: 6, paddingHorizontal: spacing.xxs, textAlign: 'center' },
  overridden: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
});

export default memo(StartRow);
