import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './projectFiles';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  target?: string;
  children?: string[];
  files?: string[];
  buildPhases?: string[];
  dependencies?: string[];
  knownRegions?: string[];
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
}

export const PROJECT_PATH = 'ios/Ebbnote.xcodeproj/project.pbxproj';

export const projectObjects = parse(readText(PROJECT_PATH)).objects as Record<
  string,
  ProjectObject
>;

export function getObject(id: string): ProjectObject {
  const object = projectObjects[id];
  if (!object) {
    throw new Error(`project.pbxproj has no object ${id}`);
  }
  return object;
}

export function findObject(isa: string, name?: string): ProjectObject {
  return Object.values(projectObjects).find(
    object => object.isa === isa && object.name === name,
  )!;
}

function getPath(id: string): string {
  const parentId = Object.keys(projectObjects).find(groupId =>
    getObject(groupId).children?.includes(id),
  );
  return posix.join(
    parentId ? getPath(parentId) : 'ios',
    getObject(id).path ?? '',
  );
}

export function listBuildPhases(targetName: string): ProjectObject[] {
  return findObject('PBXNativeTarget', targetName).buildPhases!.map(getObject);
}

/** Returns paths relative to the project directory. */
export function listPhaseFiles(targetName: string, phaseIsa: string): string[] {
  return listBuildPhases(targetName)
    .filter(phase => phase.isa === phaseIsa)
    .flatMap(phase => phase.files!)
    .map(id => getPath(getObject(id).fileRef!));
}

/** Returns the target's Debug and Release settings. */
export function listBuildSettings(targetName: string) {
  const listId = findObject(
    'PBXNativeTarget',
    targetName,
  ).buildConfigurationList!;
  return getObject(listId).buildConfigurations!.map(
    id => getObject(id).buildSettings!,
  );
}
