/** A warning about one group or car has that `record`; any other has a `count` or no subject. */
export const createWarning = (type, subject = {}) => ({
  id: `${type}:${subject.record?.id ?? ''}`,
  type,
  ...subject,
});

export const listRecordWarnings = (type, records) =>
  records.map(record => createWarning(type, { record }));

export const listCountWarnings = (type, count) =>
  count > 0 ? [createWarning(type, { count })] : [];
