import { describeOrganizer, listTimeFacts } from '../sheet/sheetTexts';

// A note goes under its title. In a narrow column of its own, a long note would exceed a page.
export const buildRunSheet = ({ competition, runSheetItems }, { t }) => ({
  title: t('hub.runSheet'),
  facts: listTimeFacts(t, competition),
  tables: [
    {
      isSpacious: true,
      columns: [
        { label: t('runSheet.time'), width: 9, align: 'center' },
        { label: t('runSheet.titleAndNote') },
        { label: t('runSheet.place'), width: 19 },
        { label: t('runSheet.ownerName'), width: 17 },
      ],
      rows: runSheetItems.map(({ time, title, note, place, ownerName }) => ({
        cells: [
          { text: time, isStrong: true },
          { text: title, detail: note, isStrong: true },
          place,
          ownerName,
        ],
      })),
    },
  ],
  notes: [describeOrganizer(t, competition)],
});

export const RUN_SHEET = {
  labelKey: 'runSheet.exportSheet',
  buildSheet: buildRunSheet,
  hasContent: data => data.runSheetItems.length > 0,
};
