import assert from 'node:assert/strict';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import type { NativeProject } from './native-project';

/** The fields that the checks read. Fields of type ObjectId refer to other objects. */
type ObjectId = string;
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  buildPhases?: ObjectId[];
  files?: ObjectId[];
  fileRef?: ObjectId;
  target?: ObjectId;
  membershipExceptions?: string[];
  buildConfigurationList?: ObjectId;
  buildConfigurations?: ObjectId[];
  buildSettings?: Record<string, unknown>;
}

interface XcodeTarget {
  /** The names of the files that the target compiles, bundles or embeds. */
  fileNames: string[];
  /** One entry per build configuration. */
  buildSettings: Record<string, unknown>[];
}

export function readXcodeTarget(project: NativeProject, targetName: string): XcodeTarget {
  const text = project.readFile('ios/Dockbell.xcodeproj/project.pbxproj');
  const objects = parse(text).objects as Record<ObjectId, XcodeObject>;
  const getObjects = (ids: (ObjectId | undefined)[] = []): XcodeObject[] =>
    ids.flatMap((id) => objects[id ?? ''] ?? []);

  const entry = Object.entries(objects).find(
    ([, { isa, name }]) => isa === 'PBXNativeTarget' && name === targetName,
  );
  assert(entry, `The Xcode project has no target named ${targetName}`);
  const [targetId, target] = entry;

  const buildFiles = getObjects(target.buildPhases).flatMap((phase) => getObjects(phase.files));
  const references = getObjects(buildFiles.map((buildFile) => buildFile.fileRef));
  // For a target that does not own a synchronized directory, its exceptions are the files it takes.
  const sharedPaths = Object.values(objects)
    .filter((object) => object.target === targetId)
    .flatMap((object) => object.membershipExceptions ?? []);
  const filePaths = [...references.map((file) => file.path ?? file.name ?? ''), ...sharedPaths];

  const [configurationList] = getObjects([target.buildConfigurationList]);
  return {
    fileNames: filePaths.map((filePath) => path.basename(filePath)),
    buildSettings: getObjects(configurationList?.buildConfigurations).map(
      (configuration) => configuration.buildSettings ?? {},
    ),
  };
}
