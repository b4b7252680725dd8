import { useState } from 'react';
import { listDependents } from '../../domain/competition/dependents';
import DependentsPanel from './components/DependentsPanel';

/**
 * Returns `saveChange(change, write)` for a FormScreen's `onSave`, and the `dependentsPanel` to
 * render. It asks which dependents follow the schedule `change`, if it has any, and then calls
 * `write(dependentKeys)`. A dismissed question saves nothing.
 */
export const useDependentsQuestion = () => {
  const [question, setQuestion] = useState(null);

  const saveChange = async (change, write) => {
    const dependents = listDependents(change);
    if (dependents.length === 0) {
      return write([]);
    }
    const dependentKeys = await new Promise(resolve =>
      setQuestion({ dependents, change, resolve }),
    );
    setQuestion(null);
    return dependentKeys === null ? { isSaved: false } : write(dependentKeys);
  };

  const dependentsPanel = question && (
    <DependentsPanel
      dependents={question.dependents}
      change={question.change}
      onConfirm={question.resolve}
      onDismiss={() => question.resolve(null)}
    />
  );

  return { saveChange, dependentsPanel };
};
