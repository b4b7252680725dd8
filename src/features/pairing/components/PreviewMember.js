import { StyleSheet } from 'react-native';
import BoardCell from '../../../components/board/BoardCell';
import IconText from '../../../components/text/IconText';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { getCustomValue } from '../../../domain/participants/customValues';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { describeHandicap, joinDetails } from '../../core/labels';
import { useNamesakeDetail } from '../../core/participantOptions';

/** A player in a proposed group, with their values of the custom `fields`. */
const PreviewMember = ({ player, fields, isLocked }) => {
  const { t } = useLocale();
  const namesakeDetail = useNamesakeDetail(player.id);
  const detail = joinDetails(
    namesakeDetail,
    ...fields.map(field => getCustomValue(player, field)),
    describeHandicap(t, player),
  );
  return (
    <BoardCell>
      <LabelWithDetail label={player.name} detail={detail} style={styles.member} />
      {isLocked && <IconText icon="lock" color="accentText" text={t('group.locked')} />}
    </BoardCell>
  );
};

const styles = StyleSheet.create({
  member: { paddingRight: spacing.xs },
});

export default PreviewMember;
