import { relative } from 'node:path';
import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
  type PBXBuildFile,
} from '@bacons/xcode';
import plist from '@expo/plist';
import { readText } from './sourceFiles';

/** A target's own files are in `ios/<name>/`. Paths are relative to the project root. */
export interface XcodeTarget {
  name: string;
  sourcePaths: string[];
  resourcePaths: string[];
  embeddedProducts: (string | undefined)[];
  dependencyNames: (string | undefined)[];
  /** One record for each build configuration. */
  buildSettings: Record<string, unknown>[];
}

function getPaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles
    .map((buildFile) => buildFile.props.fileRef)
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => relative('.', reference.getRealPath()));
}

export function readXcodeTargets(): XcodeTarget[] {
  const project = XcodeProject.open('ios/Tendril.xcodeproj/project.pbxproj');
  return project.rootObject.props.targets
    .filter((target) => PBXNativeTarget.is(target))
    .map((target) => ({
      name: target.props.name,
      sourcePaths: getPaths(target.getSourcesBuildPhase().props.files),
      resourcePaths: getPaths(target.getResourcesBuildPhase().props.files),
      embeddedProducts: target.props.buildPhases
        .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
        .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path)),
      dependencyNames: target.props.dependencies.map(({ props }) => props.target?.props.name),
      buildSettings: target.props.buildConfigurationList.props.buildConfigurations.map(
        ({ props }) => ({ ...props.buildSettings }),
      ),
    }));
}

export function readPropertyList(path: string): Record<string, unknown> {
  return plist.parse(readText(path));
}
