export const isTaskOverdue = ({ done, dueDate }, today) =>
  !done && dueDate !== null && dueDate < today;
