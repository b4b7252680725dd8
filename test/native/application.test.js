import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import {
  ANDROID_SOURCES,
  androidApplication,
  infoPlist,
  listBuildPhaseFiles,
  readText,
} from './projectFiles';

test('Android starts the component that app.json names', () => {
  expect(readText(`${ANDROID_SOURCES}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${componentName}"`,
  );
});

test('iOS starts the component that app.json names', () => {
  expect(readText('ios/Fairday/SceneDelegate.swift')).toContain(
    `withModuleName: "${componentName}"`,
  );
});

test('Xcode compiles the scene delegate that Info.plist names', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

  expect(listBuildPhaseFiles('Sources')).toContain(`${className}.swift`);
});

test('the package version has the format that both native builds parse', () => {
  expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});

test('Android runs in portrait', () => {
  expect(androidApplication.activity.screenOrientation).toBe('portrait');
});

test('iOS runs in portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

test('Android draws edge-to-edge on every version', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});
