// A file is upgraded before it is validated. These functions return a malformed part unchanged, so
// that validation names it.

export const upgradeRecords = (records, upgradeRecord) =>
  Array.isArray(records) ? records.map(record => record && upgradeRecord(record)) : records;

/** Applies `upgradeContent` to the parsed JSON of each of `sentSnapshots`. */
export const upgradeSnapshots = (sentSnapshots, upgradeContent) =>
  upgradeRecords(sentSnapshots, snapshot => {
    try {
      return { ...snapshot, content: JSON.stringify(upgradeContent(JSON.parse(snapshot.content))) };
    } catch {
      return snapshot;
    }
  });
