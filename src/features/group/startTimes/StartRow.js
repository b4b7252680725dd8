import { memo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/display/Icon';
import FieldFrame from '../../../components/form/FieldFrame';
import { buildInputStyles } from '../../../components/form/Input';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { size, spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { getStartTimeFieldName } from './startTimeFields';
import TimeInput from './TimeInput';

/** The time input holds only an override. While it is empty, it shows the calculated time. */
const StartRow = ({
  index,

  groupName,
  teeName,
  startTime,
  firstTeeTime,
  overrideText,
  isTeeOverridden,
  isStartTimeOverridden,
  isLast,
  onPressTee,
  onPressMenu,
}) => {
  const { t, formatTime, uses24HourClock } = useLocale();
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
        <TimeInput
          field={field}
          firstTeeTime={firstTeeTime}
          label={t('startTimes.timeOf', { group: groupName })}
          placeholder={formatTime(startTime) ?? '--:--'}
          hasError={fieldState.invalid}
          isLast={isLast}
          style={[
            styles.time,
            !uses24HourClock && (isLargeText ? styles.largeTwelveHourTime : styles.twelveHourTime),
            isStartTimeOverridden && styles.overridden,
          ]}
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
  twelveHourTime: { flex: 7 },
  largeTwelveHourTime: { flex: 12 },
  overridden: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
});

export default memo(StartRow);
