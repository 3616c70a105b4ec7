/** `npm run test:firmware`: compiles the firmware's decisions with g++ and runs the cases on them. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { CASES, type Step } from './cases';

const outputDirectory = mkdtempSync(join(tmpdir(), 'hearthbeam-firmware-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
const driverPath = join(outputDirectory, 'driver');
const flags = '-std=c++20 -Wall -Wextra -Werror -fsanitize=undefined -fno-sanitize-recover';
const sourcePath = join(import.meta.dirname, 'hub_logic_driver.cpp');
execFileSync('g++', [...flags.split(' '), sourcePath, '-o', driverPath], { stdio: 'inherit' });

function runDriver(lines: string[]) {
  const output = execFileSync(driverPath, { input: lines.join('\n'), encoding: 'utf8' });
  return output.split('\n').slice(0, -1);
}

/** Replaces a value of the wrong type, as the firmware's JSON parsing does. */
function readUint32(value: unknown, fallback: number) {
  return typeof value === 'number' && value >>> 0 === value ? value : fallback;
}

function formatStep(step: Step) {
  if (step.kind === 'transmission') return `transmission ${step.uptimeMs}`;
  if (step.kind === 'capture') return `capture ${step.uptimeMs} ${step.timingCount}`;
  const { id = '', op = '', exp, hz, us = [] } = step.message;
  const numbers = [hz, ...(us as unknown[])].map(value => readUint32(value, 0));
  return `command ${step.uptimeMs} "${id}" "${op}" ${readUint32(exp, -1)} ${numbers.join(' ')}`;
}

function readPages(networkLines: string[], pageCount: number) {
  const pageLines = Array.from({ length: pageCount }, (_, index) => `page ${index}`);
  return runDriver([...networkLines, ...pageLines]).slice(networkLines.length);
}

for (const [title, steps] of Object.entries(CASES)) {
  test(`the firmware ${title}`, () => {
    const expected = steps.map(step => step.expected);
    assert.deepEqual(runDriver(steps.map(formatStep)), expected);
  });
}

test('the firmware lists visible networks in 20-byte pages', () => {
  const networks = ['network "Home" -40 1', 'network "" -50 1', 'network "おうちのWi-Fi" -71 0'];
  assert.deepEqual(readPages(networks, 3), [
    'd80104486f6d65b90011e3818ae38186e381a1e3',
    '81ae57692d4669',
    '',
  ]);
});

test('the firmware ends a long network list after a whole record', () => {
  const recordSize = 3 + 32;
  const pages = readPages(Array(100).fill(`network "${'n'.repeat(32)}" -60 1`), 255);
  assert.equal(pages.join('').length / 2, 28 * recordSize);
});
