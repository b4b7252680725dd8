import { uniq } from 'es-toolkit/array';
import { summarizeVersion } from '../../domain/backup/competitionCopies';
import { joinLines, joinParagraphs } from '../../utils/plainText';
import { joinDetails } from '../core/labels';

const FIELD_LABEL_KEYS = {
  name: 'backup.differences.name',
  date: 'backup.differences.date',
  courseName: 'backup.differences.course',
  courseAddress: 'backup.differences.course',
  meetTime: 'backup.differences.times',
  firstTeeTime: 'backup.differences.times',
  teeIntervalMin: 'backup.differences.times',
  currency: 'backup.differences.fee',
  feeAmount: 'backup.differences.fee',
  golfOnlyFeeAmount: 'backup.differences.fee',
  partyOnlyFeeAmount: 'backup.differences.fee',
  broughtForwardAmount: 'backup.differences.accounts',
  acknowledgedSourceBalance: 'backup.differences.accounts',
};

const COLLECTION_LABEL_KEYS = {
  participants: 'hub.participants',
  customFields: 'hub.participants',
  rosterAliases: 'hub.participants',
  groups: 'hub.groups',
  groupMembers: 'hub.groups',
  pairRules: 'hub.groups',
  cars: 'hub.cars',
  carPassengers: 'hub.cars',
  prizes: 'hub.prizes',
  prizeWinners: 'hub.prizes',
  runSheetItems: 'hub.runSheet',
  tasks: 'hub.tasks',
  messageTemplates: 'hub.message',
  hiddenSections: 'hub.message',
  sentSnapshots: 'hub.message',
  payments: 'backup.differences.accounts',
  accountEntries: 'backup.differences.accounts',
};

/** Returns the date and counts of `version`, a result of summarizeVersion. */
export const describeVersion = ({ t, formatDate }, version) =>
  joinLines(
    formatDate(version.date),
    joinDetails(
      t('backup.participantCount', { count: version.participantCount }),
      version.groupCount > 0 && t('hub.groupCount', { count: version.groupCount }),
      version.carCount > 0 && t('hub.carCount', { count: version.carCount }),
    ),
  );

/** Names the parts of the app that a result of findDifferences concerns. */
export const describeDifferences = ({ t, formatList }, { fields, collections }) => {
  const labelKeys = uniq([
    ...fields.map(field => FIELD_LABEL_KEYS[field] ?? 'backup.differences.other'),
    ...collections.map(
      collection => COLLECTION_LABEL_KEYS[collection] ?? 'backup.differences.other',
    ),
  ]);
  return t('backup.differenceList', { labels: formatList(labelKeys.map(key => t(key))) });
};

/** Names the version that Replace deletes and the one that it imports. */
export const describeReplacedVersions = (locale, { data, storedVersion, differences }) => {
  const { t } = locale;
  const buildParagraph = (titleKey, version) =>
    joinLines(t(titleKey, { name: version.name }), describeVersion(locale, version));
  return joinParagraphs([
    buildParagraph('backup.deletedVersion', storedVersion),
    buildParagraph('backup.importedVersion', summarizeVersion(data)),
    describeDifferences(locale, differences),
  ]);
};
