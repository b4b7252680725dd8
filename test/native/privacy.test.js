import {
  androidApplication,
  infoPlist,
  listBuildPhaseFiles,
  readAndroidResource,
  readManifest,
  readPlist,
} from './projectFiles';

describe('permissions', () => {
  test('the main Android manifest requests none', () => {
    expect(readManifest('main')).not.toHaveProperty('uses-permission');
  });

  test('the Android release build removes INTERNET', () => {
    expect(readManifest('release')['uses-permission']).toEqual([
      { name: 'android.permission.INTERNET', node: 'remove' },
    ]);
  });

  test.each(['debug', 'debugOptimized'])('the Android %s build can reach Metro', buildType => {
    expect(readManifest(buildType)['uses-permission']).toEqual([
      { name: 'android.permission.INTERNET' },
    ]);
  });

  test('Info.plist has only the usage description that react-native-share makes necessary', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

describe('Android backup', () => {
  const ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
    domain,
    path: '.',
  }));
  const { dataExtractionRules, fullBackupContent } = androidApplication;
  const extractionRules = readAndroidResource(dataExtractionRules)['data-extraction-rules'];

  test('is allowed, which a device transfer requires before Android 12', () => {
    expect(androidApplication.allowBackup).toBe('true');
  });

  test('excludes everything from cloud backup on Android 12 and later', () => {
    expect(extractionRules['cloud-backup']).toEqual({ exclude: ALL_DOMAINS });
  });

  test('transfers the database and settings to a new phone on Android 12 and later', () => {
    expect(extractionRules['device-transfer']).toEqual({
      include: [
        { domain: 'file', path: '.' },
        { domain: 'database', path: '.' },
      ],
    });
  });

  test('includes data only in a device transfer on Android 9 to 11', () => {
    expect(readAndroidResource(fullBackupContent, 'v28')['full-backup-content']).toEqual({
      include: [
        { domain: 'file', path: '.', requireFlags: 'deviceToDeviceTransfer' },
        { domain: 'database', path: '.', requireFlags: 'deviceToDeviceTransfer' },
      ],
    });
  });

  test('excludes everything before Android 9', () => {
    expect(readAndroidResource(fullBackupContent)['full-backup-content']).toEqual({
      exclude: ALL_DOMAINS,
    });
  });
});

describe('the iOS privacy manifest', () => {
  const privacyManifest = readPlist('ios/Fairday/PrivacyInfo.xcprivacy');

  test('is copied into the app', () => {
    expect(listBuildPhaseFiles('Resources')).toContain('PrivacyInfo.xcprivacy');
  });

  test('declares no data collection or tracking', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('declares the disk space API that SQLite calls', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });
});

test('iOS stores the database in Application Support', () => {
  expect(infoPlist.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
});
