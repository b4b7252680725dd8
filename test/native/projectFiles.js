import { XMLParser } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

const PROJECT_ROOT = path.join(__dirname, '../..');
const REPEATABLE_ELEMENTS = [
  'activity-alias',
  'data',
  'exclude',
  'include',
  'intent-filter',
  'uses-permission',
];

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: elementName => REPEATABLE_ELEMENTS.includes(elementName),
  removeNSPrefix: true,
});

export const ANDROID_RESOURCES = 'android/app/src/main/res';
export const ANDROID_SOURCES = 'android/app/src/main/java/app/fairday/organizer';
export const IOS_CATALOG = 'ios/Fairday/Images.xcassets';

export const resolvePath = relativePath => path.join(PROJECT_ROOT, relativePath);

export const readBytes = relativePath => fs.readFileSync(resolvePath(relativePath));

export const readText = relativePath => fs.readFileSync(resolvePath(relativePath), 'utf8');

/** Attributes become properties, without their namespace prefix. */
const readXml = relativePath => xmlParser.parse(readText(relativePath));

export const readPlist = relativePath => plist.parse(readText(relativePath));

export const readManifest = sourceSet =>
  readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;

/** Reads an XML resource by its reference, such as `@xml/backup_rules`, and optional qualifier. */
export const readAndroidResource = (reference, qualifier) => {
  const [type, name] = reference.slice(1).split('/');
  const directory = qualifier ? `${type}-${qualifier}` : type;
  return readXml(`${ANDROID_RESOURCES}/${directory}/${name}.xml`);
};

export const androidApplication = readManifest('main').application;
export const infoPlist = readPlist('ios/Fairday/Info.plist');
export const xcodeProject = readText('ios/Fairday.xcodeproj/project.pbxproj');

export const findActivityAlias = nativeIconName =>
  androidApplication['activity-alias'].find(
    ({ name }) => name === `.MainActivity${nativeIconName}`,
  );

export const findIntentFilter = (component, actionName) =>
  component['intent-filter'].find(({ action }) => action.name === actionName);

/** The names of the files in an Xcode build phase: 'Resources' or 'Sources'. */
export const listBuildPhaseFiles = phaseName =>
  [...xcodeProject.matchAll(new RegExp(`/\\* (\\S+) in ${phaseName} \\*/,`, 'g'))].map(
    ([, fileName]) => fileName,
  );
