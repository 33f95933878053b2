import assert from 'node:assert/strict';
import { test } from 'node:test';

import { memorySource } from '@/src/audio/formats/bytes';
import { problemLine } from '@/src/audio/messages';
import { unbrokenPace } from '@/src/audio/pace';
import { toneWav, wav } from '@/src/audio/testing/files';
import { nameFromFile, nameOfCopy } from './names';
import { importProjectFile } from './projectFile';
import { readTypedNumber } from './typedNumber';

const region = {
  id: 'a',
  name: 'Tone',
  startSec: 1,
  endSec: 1.01,
  lowHz: 0,
  highHz: 10,
  attenuationDb: -6,
  enabled: true,
  order: 0,
};
const version1 = {
  formatVersion: 1,
  name: 'Take',
  sampleRate: 16000,
  channels: 1,
  frames: 32000,
  sourceFileName: 'take.wav',
  sourceFormat: 'wav',
  regions: [region],
  sourceBase64: toneWav({ seconds: 2 }).toString('base64'),
};
const lines = (text, size = text.length) =>
  importProjectFile(
    { ...memorySource(Buffer.from(text)), size, text: async () => text },
    null,
    unbrokenPace(),
  ).then(
    () => [],
    ({ problems }) => problems.map(problemLine),
  );

test('a version 1 Project.json opens, however it was re-saved, up to 34 MiB', async () => {
  const text = `\uFEFF${JSON.stringify({ ...version1, extra: 1 }, null, '\r\n')}`;
  assert.deepEqual(await lines(text, 35651584), []);
  assert.deepEqual(await lines(text, 35651585), [
    'Project file is invalid: size',
    'File is 34.000001 MiB; limit is 34 MiB',
  ]);
});

test('a bad Project.json names its first bad field', async () => {
  assert.deepEqual(await lines('[]'), ['Project file is invalid: JSON']);
  for (const [change, field, ...more] of [
    [{ formatVersion: 2, name: 5 }, 'formatVersion'],
    [{ regions: Array(9).fill(region) }, 'regions'],
    [{ regions: [{ ...region, attenuationDb: -61 }] }, 'regions[0].attenuationDb'],
    [{ regions: [{ ...region, endSec: 2.1 }] }, 'regions[0].endSec'],
    [{ regions: [{ ...region, highHz: 8001 }] }, 'regions[0].highHz'],
    [{ regions: [region, region] }, 'regions[1].id'],
    [{ sourceBase64: '!!!!' }, 'sourceBase64'],
    [
      { sourceBase64: toneWav({ seconds: 13 }).toString('base64') },
      'sourceBase64',
      'Recording is 13.0 s; limit is 12 s',
    ],
    [{ frames: 32001 }, 'frames'],
  ])
    assert.deepEqual(await lines(JSON.stringify({ ...version1, ...change })), [
      `Project file is invalid: ${field}`,
      ...more,
    ]);
});

test('numbers are read as people type them, or refused with the cause', () => {
  for (const [text, unit, value] of [
    ['1,5', 's', 1.5],
    ['1.500', 's', 1.5],
    ['15 734', 'Hz', 15734],
    ['2.1 kHz', 'Hz', 2100],
  ]) {
    assert.deepEqual(readTypedNumber(text, unit), { value });
  }
  assert.match(readTypedNumber('15,734', 'Hz').fault, /thousands or decimals/);
});

test('names are cut to 60 characters without splitting one', () => {
  assert.equal(nameFromFile(`${'👩‍🔬'.repeat(70)}.wav`), '👩‍🔬'.repeat(60));
  assert.equal(nameOfCopy('x'.repeat(60)), `${'x'.repeat(55)} copy`);
});

test('the embedded source has the same limits, to the frame and to the byte', async () => {
  for (const [sampleRate, frames, size, line] of [
    [8000, 96000],
    [8000, 96001, undefined, 'Recording is 12.0001 s; limit is 12 s'],
    [96000, 1e6, 25165824],
    [96000, 1e6 + 1, undefined, 'Recording has 1,000,001 frames; limit is 1,000,000 frames'],
    [8000, 96000, 25165825, 'File is 24.000001 MiB; limit is 24 MiB'],
  ]) {
    const sourceBase64 = Buffer.concat([wav({ rate: sampleRate }, Buffer.alloc(2 * frames))], size).toString(
      'base64',
    );
    const expected = line ? ['Project file is invalid: sourceBase64', line] : [];
    assert.deepEqual(
      await lines(JSON.stringify({ ...version1, sampleRate, frames, sourceBase64 })),
      expected,
    );
  }
});
