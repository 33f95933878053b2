import { maxFramesAt, MIB, SOURCE_LIMITS } from './limits';
import { grouped, rounded } from './numberText';
import type { Problem } from './problems';

const MOST_DECIMALS = 20;

/** `value` with the fewest decimals, from `least` up, at which it does not mislead. */
function faithful(value: number, least: number, misleads: (shown: number) => boolean): string {
  let decimals = least;
  while (decimals < MOST_DECIMALS && misleads(Number(value.toFixed(decimals)))) decimals++;
  return grouped(value.toFixed(decimals));
}

function overLimit(value: number, limit: number): string {
  return faithful(value, 1, (shown) => shown <= limit);
}

function rateText(rate: number): string {
  return Number.isInteger(rate) ? grouped(rate) : faithful(rate, 3, Number.isInteger).replace(/0+$/, '');
}

export function problemLine(problem: Problem): string {
  const { channels, minSampleRate, maxSampleRate, seconds, frames } = SOURCE_LIMITS;
  switch (problem.kind) {
    case 'empty':
      return 'File is empty';
    case 'unreadable':
      return 'File could not be read';
    case 'foreignFormat':
      return `File is ${problem.format}, not WAV, AIFF or M4A`;
    case 'unknownFormat':
      return 'File is not WAV, AIFF or M4A';
    case 'unsupportedEncoding':
      return `${problem.container} encoding ${problem.encoding} is not supported`;
    case 'noFormatChunk':
      return `${problem.container} file is damaged: no format chunk`;
    case 'badFormatChunk':
      return `${problem.container} file is damaged: bad format chunk`;
    case 'unfinishedM4a':
      return 'M4A file is damaged: the recording was not finished';
    case 'undecodableM4a':
      return 'This device cannot decode this M4A file';
    case 'noAudio':
      return 'Recording has no audio';
    case 'invalidSamples':
      return 'Recording has invalid samples (NaN or infinity)';
    case 'channels':
      return `Recording has ${grouped(problem.channels)} channels; limit is ${channels}`;
    case 'sampleRate':
      return `Sample rate is ${rateText(problem.sampleRate)} Hz; it must be a whole number from ${grouped(minSampleRate)} to ${grouped(maxSampleRate)} Hz`;
    case 'duration':
      return `Recording is ${overLimit(problem.frames / problem.sampleRate, seconds)} s; limit is ${seconds} s`;
    case 'frames':
      return `Recording has ${grouped(problem.frames)} frames; limit is ${grouped(frames)} frames`;
    case 'size': {
      const limit = problem.limitBytes / MIB;
      return `File is ${overLimit(problem.bytes / MIB, limit)} MiB; limit is ${limit} MiB`;
    }
    case 'projectField':
      return `Project file is invalid: ${problem.field}`;
  }
}

export function endsEarlyNotice(openedSec: number): string {
  return `File ends early; opened the first ${openedSec.toFixed(1)} s`;
}

const ADVISED_RATE = 48_000;

function remedy(problem: Problem, rateChanges: boolean): string {
  switch (problem.kind) {
    case 'empty':
    case 'unreadable':
      return 'check that it has finished copying to this device';
    case 'noAudio':
      return 'check that it plays in another app';
    case 'channels':
      return 'mix it down to mono or stereo';
    case 'sampleRate':
      return `convert it to ${grouped(ADVISED_RATE)} Hz`;
    case 'duration':
    case 'frames': {
      const rate = rateChanges ? ADVISED_RATE : problem.sampleRate;
      return `trim it to ${rounded(Math.floor((10 * maxFramesAt(rate)) / rate) / 10, 1)} s or less`;
    }
    case 'size':
      return 'save it without artwork or other extra data';
    case 'projectField':
      return 'export the project again from the app that made it';
    default:
      return 'export it as a PCM WAV from an audio editor';
  }
}

/** One sentence that says how to get the file in. */
export function adviceFor(problems: readonly Problem[]): string {
  const has = (kind: Problem['kind']): boolean => problems.some((problem) => problem.kind === kind);
  // Any other remedy shrinks the file too.
  const causes = has('projectField')
    ? problems.slice(0, 1)
    : problems.filter(({ kind }) => kind !== 'size' || problems.length === 1);
  const steps = Array.from(new Set(causes.map((problem) => remedy(problem, has('sampleRate'))))).join(', ');
  return `${steps[0].toUpperCase()}${steps.slice(1)}, then open it again.`;
}
