import { inRuns, type Pace } from '../pace';
import { clamp, frameCount, type FrameSpan, type Pcm } from '../pcm';
import type { Filter } from './fft';
import { gainChanges, shapeCut, timeWeight, type Cut, type CutShape } from './regionGain';
import { filterLanes, HALF_WINDOW, HOP, isInside, toFilter, type Lane } from './stft';

export interface Rendered {
  processed: Pcm;
  removed: Pcm;
  /** Outside these spans, Processed is the source bit for bit and Removed is 0. */
  changed: FrameSpan[];
}

/** Consecutive STFT frames, `first` to `last`, that have the same time weights and so the same filter. */
interface FrameRun {
  first: number;
  last: number;
  weights: number[];
}

const FRAMES_PER_STEP = 4;
const SAMPLES_PER_STEP = 32_768;
const FILTER_SHARE = 0.92;

/** The frames that any cut touches. The rest pass the source through, so they are never transformed. */
async function findRuns(shapes: CutShape[], source: Pcm, pace: Pace): Promise<FrameRun[]> {
  const length = frameCount(source);
  const runs: FrameRun[] = [];
  await inRuns(Math.ceil((length + HALF_WINDOW) / HOP) + 1, 256, pace, (from, to) => {
    for (let frame = from - 1; frame < to - 1; frame++) {
      const seconds = clamp(frame * HOP, 0, length) / source.sampleRate;
      const weights = shapes.map((shape) => timeWeight(shape, seconds));
      const run = runs[runs.length - 1];
      if (run?.last === frame - 1 && weights.every((weight, i) => weight === run.weights[i]))
        run.last = frame;
      else if (weights.some((weight) => weight > 0)) runs.push({ first: frame, last: frame, weights });
    }
  });
  return runs;
}

function coveredSpans(runs: FrameRun[], length: number): FrameSpan[] {
  const spans: FrameSpan[] = [];
  for (const { first, last } of runs) {
    const from = Math.max(0, first * HOP - HALF_WINDOW);
    const to = Math.min(length, last * HOP + HALF_WINDOW);
    const previous = spans[spans.length - 1];
    if (previous && from <= previous.to) previous.to = to;
    else spans.push({ from, to });
  }
  return spans;
}

/** Stereo pairs its two channels in each FFT, and mono pairs neighbouring frames. */
function filterFrames(source: Pcm, processed: Pcm, filter: Filter, from: number, to: number): void {
  const length = frameCount(source);
  const lane = (channel: number, frame: number): Lane => ({
    input: source.channels[channel],
    output: processed.channels[channel],
    frame,
  });
  for (let frame = from; frame < to; frame++) {
    if (source.channels.length === 2) {
      filterLanes(filter, lane(0, frame), lane(1, frame));
    } else if (frame + 1 < to && isInside(frame, length) && isInside(frame + 1, length)) {
      filterLanes(filter, lane(0, frame), lane(0, frame + 1));
      frame++;
    } else {
      filterLanes(filter, lane(0, frame));
    }
  }
}

function subtract(
  source: Float32Array,
  processed: Float32Array,
  out: Float32Array,
  from: number,
  to: number,
): void {
  for (let i = from; i < to; i++) out[i] = source[i] - processed[i];
}

/** Attenuates the enabled cuts. The outputs have the source's length and alignment, and are never clipped. */
export async function renderCuts(source: Pcm, cuts: readonly Cut[], pace: Pace): Promise<Rendered> {
  const { sampleRate } = source;
  const length = frameCount(source);
  const processed: Pcm = { sampleRate, channels: [] };
  const removed: Pcm = { sampleRate, channels: [] };
  for (const channel of source.channels) {
    processed.channels.push(channel.slice());
    await pace.step(0);
    removed.channels.push(new Float32Array(length));
    await pace.step(0);
  }

  // Processed starts as the source, and only the change is synthesized and added to it.
  const shapes = cuts.filter((cut) => cut.enabled).map((cut) => shapeCut(cut, sampleRate));
  const runs = await findRuns(shapes, source, pace.part(0, 0));
  const total = runs.reduce((sum, run) => sum + run.last + 1 - run.first, 0);
  const filtering = pace.part(0, FILTER_SHARE);
  let done = 0;
  for (const { first, last, weights } of runs) {
    const count = last + 1 - first;
    const filter = toFilter(gainChanges(shapes, weights));
    await inRuns(count, FRAMES_PER_STEP, filtering.part(done / total, (done + count) / total), (from, to) =>
      filterFrames(source, processed, filter, first + from, first + to),
    );
    done += count;
  }

  const changed = coveredSpans(runs, length);
  const subtracting = pace.part(FILTER_SHARE, 1);
  for (const span of changed) {
    const part = subtracting.part(span.from / length, span.to / length);
    await inRuns(span.to - span.from, SAMPLES_PER_STEP, part, (from, to) =>
      processed.channels.forEach((channel, i) =>
        subtract(source.channels[i], channel, removed.channels[i], span.from + from, span.from + to),
      ),
    );
  }
  return { processed, removed, changed };
}
