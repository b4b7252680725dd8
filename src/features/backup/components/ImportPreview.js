import { useCallback, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import Footer from '../../../components/layout/Footer';
import List from '../../../components/list/List';
import { useOverlay } from '../../../components/overlay/overlayContext';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { importBackup } from '../backupThunks';
import ImportCard from './ImportCard';

const STATUS_ORDER = ['different', 'new', 'unchanged'];

/** Competitions that need a choice come first. Within a status, the latest comes first. */
const buildRows = ({ competitions, statuses }) =>
  competitions
    .map((data, index) => ({ id: data.competition.id, data, status: statuses[index] }))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        second.data.competition.date.localeCompare(first.data.competition.date),
    );

const createDefaultResolutions = rows =>
  Object.fromEntries(
    rows.filter(row => row.status === 'different').map(row => [row.id, 'keepMine']),
  );

/** Lists what `backup`, a result of readBackup, holds, and imports it on confirmation. */
const ImportPreview = ({ backup, onDone }) => {
  const { t, formatDate } = useLocale();
  const dispatch = useDispatch();
  const { confirmAction } = useOverlay();
  const rows = useMemo(() => buildRows(backup), [backup]);
  const [resolutions, setResolutions] = useState(() => createDefaultResolutions(rows));

  const countResolutions = resolution =>
    Object.values(resolutions).filter(value => value === resolution).length;
  const replacedCount = countResolutions('replace');
  const importedCount =
    rows.filter(row => row.status === 'new').length + replacedCount + countResolutions('keepBoth');

  const handleResolve = useCallback(
    (id, resolution) => setResolutions(previous => ({ ...previous, [id]: resolution })),
    [],
  );

  const confirmReplace = () =>
    confirmAction({
      title: t('backup.replaceTitle', { count: replacedCount }),
      message: t('backup.replaceMessage'),
      confirmLabel: t('backup.resolutions.replace'),
      isDestructive: true,
    });

  const handleImport = async () => {
    const isConfirmed = replacedCount === 0 || (await confirmReplace());
    if (isConfirmed && dispatch(importBackup({ competitions: backup.competitions, resolutions }))) {
      onDone();
    }
  };

  const renderCard = ({ item }) => (
    <ImportCard
      data={item.data}
      status={item.status}
      resolution={resolutions[item.id]}
      onResolve={handleResolve}
    />
  );

  return (
    <>
      <List
        data={rows}
        renderItem={renderCard}
        ListHeaderComponent={
          <AppText color="secondaryText">
            {t('backup.fileSummary', { count: rows.length, date: formatDate(backup.createdOn) })}
          </AppText>
        }
      />
      <Footer>
        {importedCount > 0 ? (
          <Button
            label={t('backup.importCount', { count: importedCount })}
            onPress={handleImport}
          />
        ) : (
          <Button label={t('backup.closeWithoutImport')} variant="secondary" onPress={onDone} />
        )}
      </Footer>
    </>
  );
};

export default ImportPreview;
