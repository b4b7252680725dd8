import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/navigation/routes';
import { pressControls, renderApp } from '../support/renderApp';
import {
  listTraversalSteps,
  seedTraversalDatabase,
  TRAVERSAL_TIME,
} from '../support/screenTraversal';

const TRAVERSAL_TIMEOUT_MS = 300000;
const CONTROL_ROLES = ['button', 'radio', 'checkbox'];

// Pressable gives its host view an onClick handler.
const isControl = ({ type, props }) =>
  typeof type === 'string' && (type === 'TextInput' || Boolean(props.onClick ?? props.onPress));

const isAccessible = ({ type, props }) => {
  const role = props.role ?? props.accessibilityRole;
  const hasLabel = Boolean(props['aria-label'] ?? props.accessibilityLabel);
  const hasState = role === 'button' || typeof props.accessibilityState?.checked === 'boolean';
  return hasLabel && (type === 'TextInput' || (CONTROL_ROLES.includes(role) && hasState));
};

test('the screen traversal has a step for every route', async () => {
  const viewNames = listTraversalSteps(await seedTraversalDatabase(), 'en').map(
    step => step.viewName,
  );

  // PartialBackup needs over 20 MB of data, and shows the same components as Handover.
  expect(Object.keys(ROUTES).filter(name => !viewNames.includes(name))).toEqual(['PartialBackup']);
});

test(
  'every control of every screen has a role, a label and its checked state',
  async () => {
    const database = await seedTraversalDatabase();
    const { services } = await renderApp({ database, now: TRAVERSAL_TIME });
    const faults = [];

    for (const { viewName, controlNames, clipboardText = '' } of listTraversalSteps(
      database,
      'en',
    )) {
      services.clipboard.writeText(clipboardText);
      await pressControls(...controlNames);
      const controls = screen.root.findAll(isControl);
      expect(controls.length).toBeGreaterThan(0);
      for (const { props } of controls.filter(control => !isAccessible(control))) {
        faults.push({ viewName, role: props.role, label: props.accessibilityLabel });
      }
    }

    expect(faults).toEqual([]);
  },
  TRAVERSAL_TIMEOUT_MS,
);
