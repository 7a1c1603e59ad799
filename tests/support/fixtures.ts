import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

export function readJsonFixture(fileName) {
  return JSON.parse(readFixture(fileName).toString());
}
