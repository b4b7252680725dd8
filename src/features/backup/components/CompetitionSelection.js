import { xor } from 'es-toolkit/array';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import ChoiceCard from '../../../components/controls/ChoiceCard';
import Card from '../../../components/display/Card';
import Footer from '../../../components/layout/Footer';
import List from '../../../components/list/List';
import IconText from '../../../components/text/IconText';
import { MAX_BACKUP_MEGABYTES } from '../../../domain/backup/backupFile';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { showToast } from '../../core/toastSlice';
import { shareBackup } from '../shareThunks';

const CompetitionChoice = memo(({ competition, isSelected, onToggle }) => {
  const { t, formatDate } = useLocale();
  return (
    <ChoiceCard
      role="checkbox"
      label={competition.name}
      detail={joinDetails(
        formatDate(competition.date),
        Boolean(competition.isImportedCopy) && t('competition.importedCopy'),
      )}
      isSelected={isSelected}
      onPress={() => onToggle(competition.id)}
    />
  );
});

/**
 * Shares a file with `requiredIds` and the selected ones of `competitions`. Its name starts with
 * `fileTitle`. `children` introduce the list.
 */
const CompetitionSelection = ({ competitions, requiredIds = [], fileTitle, children }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [selectedIds, setSelectedIds] = useState([]);
  const isAllSelected = selectedIds.length === competitions.length;
  const sharedIds = [...requiredIds, ...selectedIds];

  const handleToggle = useCallback(id => setSelectedIds(ids => xor(ids, [id])), []);

  const handleShare = async () => {
    const outcome = await dispatch(shareBackup({ competitionIds: sharedIds, title: fileTitle }));
    if (outcome === 'tooLarge') {
      dispatch(showToast(t('backup.selectionTooLarge', { max: MAX_BACKUP_MEGABYTES })));
    }
  };

  const renderChoice = ({ item }) => (
    <CompetitionChoice
      competition={item}
      isSelected={selectedIds.includes(item.id)}
      onToggle={handleToggle}
    />
  );

  const header = (
    <View style={styles.header}>
      <Card>
        <IconText icon="shield-lock-outline" color="warning" text={t('backup.privacyNotice')} />
      </Card>
      {children}
      {competitions.length > 1 && (
        <Button
          label={isAllSelected ? t('common.deselectAll') : t('common.selectAll')}
          variant="text"
          isCompact
          onPress={() => setSelectedIds(isAllSelected ? [] : competitions.map(({ id }) => id))}
          style={styles.selectAll}
        />
      )}
    </View>
  );

  return (
    <>
      <List data={competitions} renderItem={renderChoice} ListHeaderComponent={header} />
      <Footer>
        <Button
          label={t('backup.shareCount', { count: sharedIds.length })}
          icon="share-variant-outline"
          isDisabled={sharedIds.length === 0}
          onPress={handleShare}
        />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  selectAll: { alignSelf: 'flex-end' },
});

export default CompetitionSelection;
