import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATA_FILES, type DataFile } from './feed-bodies';

const getCapturePath = (directory: string, file: DataFile): string =>
  join(directory, `${file}.json`);

/** Lists the files of the capture in `directory`. Only `vehicle_types` is optional. */
export function listCaptureFiles(directory: string): DataFile[] {
  return DATA_FILES.filter(
    (file) => file !== 'vehicle_types' || existsSync(getCapturePath(directory, file)),
  );
}

export function readCaptureFile(directory: string, file: DataFile): string {
  return readFileSync(getCapturePath(directory, file), 'utf8');
}
