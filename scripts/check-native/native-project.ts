import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The result of a prebuild. Paths are relative to the project root. */
export interface NativeProject {
  /** Throws when the file is missing. */
  readFile(filePath: string): string;
  hasFile(filePath: string): boolean;
  listEntries(directory: string, options?: { recursive: boolean }): string[];
}

/** Throws an error that describes the defect. */
export type NativeCheck = (project: NativeProject) => void | Promise<void>;

export function openNativeProject(rootDirectory: string): NativeProject {
  const resolvePath = (relativePath: string): string => path.join(rootDirectory, relativePath);
  return {
    readFile: (filePath) => readFileSync(resolvePath(filePath), 'utf8'),
    hasFile: (filePath) => existsSync(resolvePath(filePath)),
    listEntries: (directory, options) =>
      readdirSync(resolvePath(directory), { ...options, encoding: 'utf8' }).map((entry) =>
        path.join(directory, entry),
      ),
  };
}
