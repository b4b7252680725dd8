import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Badge from '../../../components/display/Badge';
import Card from '../../../components/display/Card';
import RecordRow from '../../../components/list/RecordRow';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { deleteRunSheetItem } from '../runSheetThunks';

const TIME_COLUMN_WIDTH = 50;
const TWELVE_HOUR_COLUMN_WIDTH = 78;
const RAIL_WIDTH = 2;
const MARKER_SIZE = 12;
/** Above this font scale a time column leaves no room for the card, so the time goes on top. */
const MAX_COLUMN_FONT_SCALE = 1.4;

const TimelineRow = ({ item, isNext, isPast }) => {
  const { t, formatTime, uses24HourClock } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const styles = useStyles(buildStyles);
  const { fontScale } = useWindowDimensions();
  const hasTimeColumn = fontScale <= MAX_COLUMN_FONT_SCALE;
  const { id, title, place, ownerName, note } = item;
  const time = formatTime(item.time);
  const columnWidth = uses24HourClock ? TIME_COLUMN_WIDTH : TWELVE_HOUR_COLUMN_WIDTH;
  const textColor = isPast ? 'tertiaryText' : 'text';

  return (
    <View style={hasTimeColumn && styles.row}>
      <AppText
        variant="bodyStrong"
        color={textColor}
        style={hasTimeColumn && [styles.time, { minWidth: columnWidth * fontScale }]}
      >
        {time}
      </AppText>
      {hasTimeColumn && (
        <View style={styles.railColumn}>
          <View style={styles.rail} />
          <View style={[styles.marker, isPast && styles.pastMarker, isNext && styles.nextMarker]} />
        </View>
      )}
      <Card
        isPadded={false}
        style={[hasTimeColumn && styles.cardColumn, isNext && styles.nextCard]}
      >
        <RecordRow
          name={title}
          hint={joinDetails(isNext && t('runSheet.next'), time, place, ownerName, note)}
          onEdit={() => navigation.navigate('RunSheetItemForm', { id })}
          onDelete={() => dispatch(deleteRunSheetItem({ id }))}
          style={isNext && styles.nextCard}
        >
          <View style={styles.text}>
            {isNext && <Badge label={t('runSheet.next')} tone="solid" />}
            <AppText variant="bodyStrong" color={textColor} style={styles.paragraph}>
              {title}
            </AppText>
            {place && <IconText icon="map-marker-outline" text={place} />}
            {ownerName && <IconText icon="account-outline" text={ownerName} />}
            {note && (
              <AppText variant="detail" color="secondaryText" style={styles.paragraph}>
                {note}
              </AppText>
            )}
          </View>
        </RecordRow>
      </Card>
    </View>
  );
};

const buildStyles = colors => ({
  row: { flexDirection: 'row' },
  time: { flexShrink: 0, paddingTop: spacing.sm, fontVariant: ['tabular-nums'] },
  railColumn: { alignItems: 'center', marginRight: spacing.xs },
  // It extends across the list's separator, and so joins the rail of the previous row.
  rail: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: 0,
    width: RAIL_WIDTH,
    backgroundColor: colors.border,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: spacing.xl - MARKER_SIZE / 2,
    borderWidth: RAIL_WIDTH,
    borderColor: colors.inputBorder,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  pastMarker: { backgroundColor: colors.inputBorder },
  nextMarker: { borderColor: colors.accentText, backgroundColor: colors.accent },
  cardColumn: { flex: 1 },
  nextCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs, paddingVertical: spacing.xxs },
  paragraph: { alignSelf: 'stretch' },
});

export default memo(TimelineRow);
