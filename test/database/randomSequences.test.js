// For a longer run: RANDOM_OPERATION_COUNT=100000 npx jest randomSequences --testTimeout 3600000
// RANDOM_FIRST_SEED selects other sequences, or starts at the seed that a failure reported.
import { isUndoable, runSequences } from './support/runSequences';
import {
  expectBackupToRestoreEqualData,
  expectOtherCompetitionUnchanged,
  expectRulesToHold,
} from './support/stateAssertions';
import {
  expectEveryChangeReverted,
  expectImmediateUndoToRestoreData,
  expectUndoToKeepLaterData,
} from './support/undoAssertions';

const checkStep = (step, database) => {
  expectRulesToHold(step, database);
  if (step.foreignData) {
    expectOtherCompetitionUnchanged(step, database);
  }
  if (isUndoable(step)) {
    expectImmediateUndoToRestoreData(step, database);
  }
  if (step.undoneStep) {
    expectUndoToKeepLaterData(step);
    const isReportedComplete = step.result;
    if (isReportedComplete) {
      expectEveryChangeReverted(step);
    }
  }
};

test('no sequence of writes breaks an invariant', () =>
  runSequences({
    minOperationCount: Number(process.env.RANDOM_OPERATION_COUNT ?? 1000),
    firstSeed: Number(process.env.RANDOM_FIRST_SEED ?? 1),
    afterStep: checkStep,
    afterSequence: expectBackupToRestoreEqualData,
  }));
