import assert from 'node:assert/strict';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import type { NativeCheck, NativeProject } from './native-project';

registerDynamicLanguage({ swift });

export function listSwiftFiles(project: NativeProject, directory: string): string[] {
  const filePaths = project
    .listEntries(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.swift'));
  assert(filePaths.length > 0, `${directory} contains no Swift file`);
  return filePaths;
}

/** The parser marks unexpected text as ERROR, and inserts a zero-width leaf for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  const isMissingToken = node.isLeaf() && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findErrorNodes);
}

export const SWIFT_CHECKS = {
  'Swift: every file parses'(project) {
    const filePaths = ['targets', 'ios'].flatMap((directory) => listSwiftFiles(project, directory));
    const errorLocations = filePaths.flatMap((filePath) =>
      findErrorNodes(parse('swift', project.readFile(filePath)).root()).map(
        (node) => `${filePath}:${node.range().start.line + 1}`,
      ),
    );
    assert.deepEqual(errorLocations, []);
  },
} satisfies Record<string, NativeCheck>;
