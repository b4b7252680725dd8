import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { callPhone } from '../../core/deviceActions';

const AffectedPlayerRow = memo(({ player: { name, phone }, hasJoined }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <Card isPadded={false} style={styles.row}>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="detail" color="secondaryText">
          {phone ?? t('message.changes.noPhone')}
        </AppText>
        {hasJoined && <Badge label={t('message.changes.needsFinalDetails')} tone="warning" />}
      </View>
      <IconButton
        icon="phone-outline"
        color="accentText"
        label={t('common.callPerson', { name })}
        isDisabled={phone === null}
        onPress={() => dispatch(callPhone(phone))}
      />
    </Card>
  );
});

/** `joinedPlayers` were not attending when the last message was sent. */
const AffectedPlayerList = ({ players, joinedPlayers }) => {
  const { t } = useLocale();
  const joinedPersonIds = new Set(joinedPlayers.map(player => player.personId));
  return (
    <List
      data={players}
      renderItem={({ item }) => (
        <AffectedPlayerRow player={item} hasJoined={joinedPersonIds.has(item.personId)} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="account-check-outline"
          title={t('message.changes.nobodyAffectedTitle')}
          message={t('message.changes.nobodyAffectedMessage')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  text: { flex: 1, alignItems: 'flex-start' },
});

export default AffectedPlayerList;
