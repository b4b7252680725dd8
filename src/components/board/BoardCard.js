import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import Card from '../display/Card';
import Icon from '../display/Icon';
import AppText from '../text/AppText';
import DropTarget from './DropTarget';

/** A group or a car: a header strip that opens its menu, over `notes` and a grid of BoardCells. */
const BoardCard = ({ targetId, isFull, title, detail, notes, onPressMenu, children }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  return (
    <DropTarget
      testID={`card:${title}`}
      targetId={targetId}
      isFull={isFull}
      borderRadius={radius.card}
    >
      <Card isPadded={false}>
        <Touchable
          label={t('common.menuFor', { name: title })}
          accessibilityHint={detail}
          onPress={onPressMenu}
          style={styles.header}
        >
          <View style={styles.headerText}>
            <AppText variant="bodyStrong" color="onInverse">
              {title}
            </AppText>
            <AppText variant="bodyStrong" color="accent">
              {detail}
            </AppText>
          </View>
          <Icon name="dots-vertical" size={size.iconLarge} color="onInverse" />
        </Touchable>
        {notes}
        <View style={styles.grid}>{children}</View>
      </Card>
    </DropTarget>
  );
};

const buildStyles = colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
    backgroundColor: colors.inverseSurface,
  },
  headerText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs, margin: spacing.xxs },
});

export default BoardCard;
