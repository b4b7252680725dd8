import { useCallback, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import Footer from '../../../components/layout/Footer';
import List from '../../../components/list/List';
import { useOverlay } from '../../../components/overlay/overlayContext';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { joinParagraphs } from '../../../utils/plainText';
import { importBackup } from '../importThunks';
import { describeReplacedVersions } from '../versionTexts';
import ImportCard from './ImportCard';

const STATUS_ORDER = ['different', 'new', 'unchanged'];

/** Competitions that need a choice come first. Within a status, the latest comes first. */
const sortEntries = entries =>
  [...entries].sort(
    (first, second) =>
      STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
      second.data.competition.date.localeCompare(first.data.competition.date),
  );

/** The cards that fill a screen. */
const INITIAL_CARD_COUNT = 6;

const createDefaultResolutions = rows =>
  Object.fromEntries(rows.filter(row => row.status !== 'new').map(row => [row.id, 'keepMine']));

/** Lists what `backup`, a result of readBackup, holds, and imports it on confirmation. */
const ImportPreview = ({ backup, onDone }) => {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const dispatch = useDispatch();
  const { confirmAction } = useOverlay();
  const rows = useMemo(() => sortEntries(backup.entries), [backup]);
  const [resolutions, setResolutions] = useState(() => createDefaultResolutions(rows));

  const listByResolution = resolution => rows.filter(row => resolutions[row.id] === resolution);
  const replacedRows = listByResolution('replace');
  const importedCount =
    rows.filter(row => row.status === 'new').length +
    replacedRows.length +
    listByResolution('keepBoth').length;

  const handleResolve = useCallback(
    (id, resolution) => setResolutions(previous => ({ ...previous, [id]: resolution })),
    [],
  );

  const confirmReplace = () =>
    confirmAction({
      title: t('backup.replaceTitle', { count: replacedRows.length }),
      message: joinParagraphs([
        ...replacedRows.map(row => describeReplacedVersions(locale, row)),
        t('backup.replaceMessage'),
      ]),
      confirmLabel: t('backup.resolutions.replace'),
      isDestructive: true,
    });

  const handleImport = async () => {
    const competitions = backup.entries.map(entry => entry.data);
    const isConfirmed = replacedRows.length === 0 || (await confirmReplace());
    if (isConfirmed && (await dispatch(importBackup({ competitions, resolutions })))) {
      onDone();
    }
  };

  const renderCard = ({ item }) => (
    <ImportCard entry={item} resolution={resolutions[item.id]} onResolve={handleResolve} />
  );

  return (
    <>
      <List
        data={rows}
        renderItem={renderCard}
        initialNumToRender={INITIAL_CARD_COUNT}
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
