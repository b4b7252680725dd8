import { screen } from '@testing-library/react-native';
import { pressControls, renderHub } from '../../support/renderApp';

test('the preview of a pasted start time follows a 12-hour clock', async () => {
  const { services } = await renderHub({}, { regionalFormats: { uses24HourClock: false } });
  services.clipboard.writeText('Name\tGroup\tStart time\nAnn Lee\t1\t13:08\nBen Cole\t2\t13:16');

  await pressControls('Add participants', 'Paste from clipboard');

  expect(screen.getByText(/Group 1 1:08 PM/)).toBeOnTheScreen();
});
