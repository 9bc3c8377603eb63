import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Recorded replies and measurements are not ours to publish, so they live outside the repository.
const folder = process.env.RECORDED_DATA_DIR ?? path.resolve(__dirname, '../../../shared/data');

export const hasRecordedData = existsSync(folder);
export const NO_RECORDED_DATA = 'skipped: no recorded data; set RECORDED_DATA_DIR';

export function readRecorded(name: string): string {
  return readFileSync(path.join(folder, name), 'utf8');
}
