import { NATIVE_ICON_NAMES } from '../../src/utils/iconVariants';
import { findActivityAlias, findIntentFilter, infoPlist, readText } from './projectFiles';

const sceneDelegateSource = readText('ios/Fairday/SceneDelegate.swift');

test.each(Object.values(NATIVE_ICON_NAMES))('Android opens a JSON file with the %s alias', name => {
  expect(findIntentFilter(findActivityAlias(name), 'android.intent.action.VIEW')).toMatchObject({
    category: { name: 'android.intent.category.DEFAULT' },
    data: [
      { scheme: 'content' },
      { mimeType: 'application/json' },
      { mimeType: 'application/octet-stream' },
    ],
  });
});

test('iOS offers the app for JSON files', () => {
  expect(infoPlist.CFBundleDocumentTypes).toMatchObject([{ LSItemContentTypes: ['public.json'] }]);
});

test('iOS copies an opened file, so reading it needs no security-scoped access', () => {
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('iOS passes a file opened at cold start in the launch options', () => {
  expect(sceneDelegateSource).toMatch(
    /connectionOptions\.urlContexts[^}]+launchOptions\[\.url\] =/,
  );
});

test('iOS forwards a file opened while running to RCTLinkingManager', () => {
  expect(sceneDelegateSource).toMatch(/openURLContexts.+RCTLinkingManager\.application\(/s);
});
