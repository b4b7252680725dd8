// Runs seeded random sequences of writes. A "step" is one attempted write:
// `{ writeName, competitionId, previousData, nextData, undo, result }`. An Undo also has its
// `undoneStep`, and a write with ids of another competition has that one's earlier `foreignData`.
import fc from 'fast-check';
import { v4 as createId } from 'uuid';
import { ValidationError } from 'yup';
import { buildUndo } from '../../../src/database/applyWrite';
import { copyWithNewIds } from '../../../src/domain/backup/competitionCopies';
import { planArrangement } from '../../../src/domain/groups/groupArrangement';
import RefusalError from '../../../src/domain/rules/RefusalError';
import { operationArbitrary } from './operationArbitraries';
import { seedPreparedCompetition } from './seedPreparedCompetition';

const MAX_SEQUENCE_LENGTH = 200;
const MIN_COMPETITION_COUNT = 2;
const SHRINK_TIMEOUT_MS = 45000;

/** Undo covers the records of one competition, so it cannot apply to these writes. */
const WRITES_WITHOUT_UNDO = [
  'createCompetition',

  'duplicateCompetition',
  'deleteCompetition',
  'deleteAllCompetitions',
  'importCompetitions',

  'revertChanges',
];

export const isUndoable = step =>
  step.undo !== null && !WRITES_WITHOUT_UNDO.includes(step.writeName);

export const listCompetitionIds = ({ connection }) =>
  connection.executeSql('SELECT id FROM competitions ORDER BY rowid').map(row => row.id);

const pickItem = (items, index) => items.at(index % items.length);

const resolveReferences = (parameters, data, getForeignData) =>
  JSON.parse(JSON.stringify(parameters), (_key, value) => {
    if (!value?.collection) {
      return value;
    }
    const records = (value.isForeign ? getForeignData() : data)[value.collection];
    return pickItem(records, value.index)?.id ?? 'missing-id';
  });

/** Each builds the parameters of a write that depend on the `data` or on the earlier `steps`. */
const PARAMETER_BUILDERS = {
  applyArrangement: ({ seed, groupingRule }, data) => {
    const customFields = data.customFields.map(field => ({ ...field, groupingRule }));
    return {
      arrangement: planArrangement({ ...data, customFields }, { seed }).arrangement ?? [],
      groupingRules: Object.fromEntries(customFields.map(({ id }) => [id, groupingRule])),
    };
  },
  importCompetitions: ({ age, resolution }, data, steps) => {
    const backupData = pickItem(steps.toReversed(), age)?.previousData ?? data;
    return { competitions: [backupData], resolutions: { [backupData.competition.id]: resolution } };
  },
  revertChanges: ({ age }, data, steps) => {
    const undoneSteps = new Set(steps.map(step => step.undoneStep));
    const pendingSteps = steps.filter(
      step =>
        step.competitionId === data.competition.id && isUndoable(step) && !undoneSteps.has(step),
    );
    const undoneStep = pickItem(pendingSteps.reverse(), age);
    return { changes: [], ...undoneStep?.undo, undoneStep };
  },
};

/** A refusal is a valid outcome. Any other error, such as a failed constraint, fails the test. */
const ignoreRefusal = operation => {
  try {
    return operation();
  } catch (error) {
    if (error instanceof RefusalError || error instanceof ValidationError) {
      return {};
    }
    throw error;
  }
};

const runOperation = (database, { writeName, competitionIndex, parameters }, steps) => {
  const { repository } = database;
  const competitionIds = listCompetitionIds(database);
  const readData = index =>
    repository.getCompetitionData({ competitionId: pickItem(competitionIds, index) });
  const competitionId = pickItem(competitionIds, competitionIndex);
  const lastStep = steps.at(-1);
  const previousData =
    lastStep?.competitionId === competitionId ? lastStep.nextData : readData(competitionIndex);

  let foreignData;
  const values = resolveReferences(parameters, previousData, () => {
    foreignData ??= readData(competitionIndex + 1);
    return foreignData;
  });
  const outcome = ignoreRefusal(() => {
    const { undoneStep, ...writeParameters } =
      PARAMETER_BUILDERS[writeName]?.(values, previousData, steps) ?? values;
    return { undoneStep, result: repository[writeName]({ competitionId, ...writeParameters }) };
  });

  const nextData = readData(competitionIndex);
  const isSameCompetition = nextData?.competition.id === competitionId;
  const undo = isSameCompetition ? buildUndo(previousData, nextData) : null;
  return { writeName, competitionId, previousData, nextData, undo, foreignData, ...outcome };
};

/**
 * Runs one sequence for each seed from `firstSeed`, until `minOperationCount` operations have run.
 * Each starts from copies of seedPreparedCompetition. The checks are `afterStep(step, database)`
 * and `afterSequence(database)`.
 */
export const runSequences = async ({ minOperationCount, firstSeed, afterStep, afterSequence }) => {
  const database = await seedPreparedCompetition(12);
  const initialData = database.getData();
  const { repository, connection } = database;
  // Saves the emulated file system's lock and journal checks before every statement.
  connection.executeSql('PRAGMA locking_mode = EXCLUSIVE');
  let operationCount = 0;

  const runSequence = operations => {
    repository.deleteAllCompetitions();
    const steps = [];
    for (const operation of operations) {
      while (listCompetitionIds(database).length < MIN_COMPETITION_COUNT) {
        const copy = copyWithNewIds(initialData, createId);
        copy.competition.originId = copy.competition.id;
        repository.importCompetitions({ competitions: [copy] });
      }
      steps.push(runOperation(database, operation, steps));
      afterStep(steps.at(-1), database);
    }
    afterSequence(database);
    operationCount += operations.length;
  };

  const sequenceArbitrary = fc.array(operationArbitrary, {
    maxLength: MAX_SEQUENCE_LENGTH,
    size: 'max',
  });
  for (let seed = firstSeed; operationCount < minOperationCount; seed += 1) {
    fc.assert(fc.property(sequenceArbitrary, runSequence), {
      seed,
      numRuns: 1,
      unbiased: true,
      includeErrorInReport: true,
      interruptAfterTimeLimit: SHRINK_TIMEOUT_MS,
    });
  }
};
