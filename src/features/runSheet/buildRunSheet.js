import { describeOrganizer, listTimeFacts } from '../sheet/sheetTexts';

export const buildRunSheet = (data, locale) => {
  const { t, formatTime } = locale;
  return {
    title: t('hub.runSheet'),
    facts: listTimeFacts(locale, data),
    tables: [
      {
        columns: [
          { label: t('runSheet.time'), align: 'center' },
          { label: t('runSheet.programme'), isProse: true },
          { label: t('runSheet.place'), isProse: true },
          { label: t('runSheet.ownerName') },
        ],
        rows: data.runSheetItems.map(({ time, title, note, place, ownerName }) => ({
          cells: [
            { text: formatTime(time), isStrong: true },
            { text: title, isStrong: true },
            place,
            ownerName,
          ],
          note,
        })),
      },
    ],
    notes: [describeOrganizer(t, data.competition)],
  };
};

export const RUN_SHEET = {
  labelKey: 'runSheet.exportSheet',
  buildSheet: buildRunSheet,
  hasContent: data => data.runSheetItems.length > 0,
};
