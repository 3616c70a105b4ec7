import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const path =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      PATH.split(delimiter).map(directory => join(directory, name)),
    ).find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return path;
}
