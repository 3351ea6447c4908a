import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { PROJECT_DIRECTORY } from '../../scripts/projectDirectory';

export const ANDROID_MAIN = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_MAIN}/java/app/ebbnote`;

export function resolvePath(path: string): string {
  return resolve(PROJECT_DIRECTORY, path);
}

export function readText(path: string): string {
  return readFileSync(resolvePath(path), 'utf8');
}

/** What a local build leaves in android/ and ios/. */
const BUILD_OUTPUT_PATTERN = /^(\..*|build|Pods|DerivedData|xcuserdata)$/;

function listFiles(directory: string): string[] {
  return readdirSync(resolvePath(directory), { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT_PATTERN.test(entry.name))
    .flatMap(entry => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(path) : [path];
    });
}

export function listNativeFiles(pattern: RegExp): string[] {
  return ['android', 'ios']
    .flatMap(listFiles)
    .filter(path => pattern.test(path));
}

/** Throws if `xml` is not well-formed. */
export function parseXml(xml: string): Element {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(xml, 'text/xml').documentElement!;
}

export function readXml(path: string): Element {
  return parseXml(readText(path));
}

export function findElements(parent: Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function listAttributes(
  parent: Element,
  tagName: string,
  attributeName: string,
) {
  return findElements(parent, tagName).map(element =>
    element.getAttribute(attributeName),
  );
}

function convertPlistValue(element: Element): unknown {
  const children = Array.from(element.childNodes).filter(
    (node): node is Element => node.nodeType === node.ELEMENT_NODE,
  );
  switch (element.tagName) {
    case 'plist':
      return convertPlistValue(children[0]!);
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          index % 2 === 0
            ? [[child.textContent, convertPlistValue(children[index + 1]!)]]
            : [],
        ),
      );
    case 'array':
      return children.map(convertPlistValue);
    case 'string':
      return element.textContent;
    case 'integer':
      return Number(element.textContent);
    case 'true':
    case 'false':
      return element.tagName === 'true';
    default:
      throw new Error(`<${element.tagName}> is not a supported plist value`);
  }
}

export function readPlist(path: string) {
  return convertPlistValue(readXml(path)) as Record<string, unknown>;
}
