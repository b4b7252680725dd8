import '../support/mockNativeModules';
import { NativeModules } from 'react-native';
import { appIcon } from '../../src/services/appIcon';

const { changeIcon, getIcon } = NativeModules.ChangeIcon;

describe.each([
  ['default', 'Default'],
  ['green', 'Green'],
  ['dark', 'Dark'],
])('the variant %s', (variant, nativeName) => {
  test(`is set as ${nativeName}`, async () => {
    await appIcon.setVariant(variant);

    expect(changeIcon).toHaveBeenLastCalledWith(nativeName);
  });

  test(`is read from ${nativeName}`, async () => {
    getIcon.mockResolvedValueOnce(nativeName);

    expect(await appIcon.getVariant()).toBe(variant);
  });
});

test.each(['IOS:ICON_ALREADY_USED', 'ANDROID:ICON_ALREADY_USED:app.fairday.MainActivityDark'])(
  'the error %s counts as success',
  async message => {
    changeIcon.mockRejectedValueOnce(new Error(message));

    await expect(appIcon.setVariant('dark')).resolves.toBeUndefined();
  },
);

test('a refusal by the system rejects', async () => {
  changeIcon.mockRejectedValueOnce(new Error('IOS:ICON_CHANGE_FAILED'));

  await expect(appIcon.setVariant('dark')).rejects.toThrow('IOS:ICON_CHANGE_FAILED');
});
