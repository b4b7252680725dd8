import { VERSION_1_STARTER_TASKS } from '../../domain/backup/migrations/identifyStarterTasks';

const buildStarterUpdate = ({ starterKey, dayOffset, titles }) => `
  UPDATE tasks SET
    starterKey = '${starterKey}',
    dueDayOffset = (
      SELECT ${dayOffset} FROM competitions
      WHERE competitions.id = tasks.competitionId
        AND tasks.dueDate > date(competitions.date, '${dayOffset} days')
    )
  WHERE title IN (${titles.map(title => `'${title}'`).join(', ')})`;

// The rule is that of identifyStarterTasks, which upgrades a backup.
export default [
  'ALTER TABLE tasks ADD COLUMN starterKey TEXT',
  'ALTER TABLE tasks ADD COLUMN dueDayOffset INTEGER',
  ...VERSION_1_STARTER_TASKS.map(buildStarterUpdate),
  `UPDATE tasks SET dueDayOffset = NULL WHERE id IN (
    SELECT min(id) FROM tasks WHERE dueDayOffset IS NOT NULL
    GROUP BY competitionId, dueDate HAVING count(*) = 1
  )`,
];
