import { screen } from '@testing-library/react-native';
import { difference } from 'es-toolkit/array';
import { ROUTES } from '../../src/navigation/routes';
import { pressControls, renderApp } from '../support/renderApp';
import { seedTraversalDatabase, TRAVERSAL_TIME } from '../support/traversals/traversalData';
import { listTraversalSteps, TRAVERSALS } from '../support/traversals/traversals';

const CONTROL_ROLES = ['button', 'radio', 'checkbox'];
const CHECKED_STATES = [true, false, 'mixed'];

// Pressable gives its host view an onClick handler.
const isControl = ({ type, props }) =>
  typeof type === 'string' && (type === 'TextInput' || Boolean(props.onClick ?? props.onPress));

const isAccessible = ({ type, props }) => {
  const role = props.role ?? props.accessibilityRole;
  const hasLabel = Boolean(props['aria-label'] ?? props.accessibilityLabel);
  const hasState = role === 'button' || CHECKED_STATES.includes(props.accessibilityState?.checked);
  return hasLabel && (type === 'TextInput' || (CONTROL_ROLES.includes(role) && hasState));
};

test('the traversals have a step for every route', async () => {
  const database = await seedTraversalDatabase({});
  const viewNames = Object.values(TRAVERSALS)
    .flatMap(traversal => listTraversalSteps(traversal, database, 'en'))
    .map(([viewName]) => viewName);

  // PartialBackup needs over 20 MB of data, and shows the same components as Handover.
  expect(difference(Object.keys(ROUTES), viewNames)).toEqual(['PartialBackup']);
});

test.each(Object.entries(TRAVERSALS))(
  'every control of the %s screens has a role, a label and its checked state',
  async (_name, traversal) => {
    const database = await seedTraversalDatabase(traversal);
    const { services } = await renderApp({ database, now: TRAVERSAL_TIME });
    const faults = [];

    for (const [viewName, ...actions] of listTraversalSteps(traversal, database, 'en')) {
      for (const action of actions) {
        await (action.clipboardText
          ? services.clipboard.writeText(action.clipboardText)
          : pressControls(action));
      }
      const controls = screen.root.findAll(isControl);
      expect(controls.length).toBeGreaterThan(0);
      for (const { props } of controls.filter(control => !isAccessible(control))) {
        faults.push({ viewName, role: props.role, label: props.accessibilityLabel });
      }
    }

    expect(faults).toEqual([]);
  },
);
