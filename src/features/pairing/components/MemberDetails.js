import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { describeHandicap } from '../../core/labels';

/** The handicap and the lock that follow a group member's name. */
const MemberDetails = ({ player, isLocked }) => {
  const { t } = useLocale();
  return (
    <View style={styles.details}>
      {player.handicap !== null && (
        <AppText variant="detail" color="secondaryText">
          {describeHandicap(t, player)}
        </AppText>
      )}
      {isLocked && <IconText icon="lock" color="accentText" text={t('group.locked')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  details: { alignItems: 'flex-end', maxWidth: '50%' },
});

export default MemberDetails;
