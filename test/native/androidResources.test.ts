import { basename, dirname } from 'node:path';
import {
  ANDROID_MAIN,
  findElements,
  KOTLIN_DIRECTORY,
  listAttributes,
  listNativeFiles,
  readText,
  readXml,
} from './projectFiles';

/** Returns names such as `drawable/launch_mark`. */
function listDefinedResources(): string[] {
  return listNativeFiles(/\/res\//).flatMap(path => {
    const [type] = basename(dirname(path)).split('-');
    if (type !== 'values') {
      return [`${type}/${basename(path).split('.')[0]}`];
    }
    return findElements(readXml(path), '*').map(
      element => `${element.tagName}/${element.getAttribute('name')}`,
    );
  });
}

test('defines every resource that an XML file refers to', () => {
  const references = listNativeFiles(/^android\/.*\.xml$/).flatMap(
    path => readText(path).match(/(?<=["'>]@)\w+\/\w+/g) ?? [],
  );
  // AppCompat defines the abc_ resources.
  const ownReferences = references.filter(name => !name.includes('/abc_'));
  expect(listDefinedResources()).toEqual(expect.arrayContaining(ownReferences));
});

test('has a Kotlin class for every component of the manifest', () => {
  const classPaths = listAttributes(
    readXml(`${ANDROID_MAIN}/AndroidManifest.xml`),
    '*',
    'android:name',
  )
    .filter(name => name?.startsWith('.'))
    .map(name => `${KOTLIN_DIRECTORY}/${name.slice(1)}.kt`);
  expect(listNativeFiles(/\.kt$/)).toEqual(expect.arrayContaining(classPaths));
});

test('updates the widget at the shortest period that Android allows', () => {
  const info = readXml(`${ANDROID_MAIN}/res/xml/today_widget_info.xml`);
  expect(info.getAttribute('android:updatePeriodMillis')).toBe('1800000');
});
