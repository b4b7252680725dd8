import { joinLines } from '../../utils/plainText';
import { createWriteThunk } from '../core/createWriteThunk';
import { describeOmittedFields } from '../customField/customFieldLabels';
import { describeRemovals } from '../participant/assignmentLabels';

export const importRoster = createWriteThunk('importRoster', {
  isUndoable: true,
  getMessage: context => {
    const { t } = context;
    const { additions, updates } = context.parameters;
    const ungroupedIds = updates.filter(({ values }) => !values.groupNumber).map(({ id }) => id);
    return joinLines(
      additions.length > 0 && t('roster.added', { count: additions.length }),
      updates.length > 0 && t('roster.updated', { count: updates.length }),
      describeRemovals(context, ungroupedIds),
      describeOmittedFields(context, additions),
    );
  },
});

export const addEarlierPeople = createWriteThunk('addParticipants', {
  isUndoable: true,
  getMessage: context => {
    const { valuesList } = context.parameters;
    return joinLines(
      context.t('roster.added', { count: valuesList.length }),
      describeOmittedFields(context, valuesList),
    );
  },
});
