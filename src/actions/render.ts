import { measurePeak, safetyGainDb } from '@/src/audio/dsp/peaks';
import { renderCuts } from '@/src/audio/dsp/render';
import { computeSpectrogram, reviseSpectrogram, type Spectrogram } from '@/src/audio/dsp/spectrogram';
import { importAudio } from '@/src/audio/importAudio';
import type { Pace } from '@/src/audio/pace';
import type { Pcm } from '@/src/audio/pcm';
import { logFailure } from '@/src/device/logFailure';
import { renderInfoSchema, type Project, type Session } from '@/src/project/model';
import type { TextSource } from '@/src/project/projectFile';
import { RENDERS_FOLDER } from '@/src/storage/paths';
import { readSamples, renderPaths, writeSamples } from '@/src/storage/renderFiles';
import type { App } from './app';
import { tell } from './dialogs';
import { autosave, hashRegions, removeFiles } from './persist';
import { stopPlayback } from './playback';
import type { LoadedRender, WorkState } from './state';

type Loaded = NonNullable<WorkState['source']> & { spectrogram: Spectrogram };

export async function openSource({ device }: App, project: Project): Promise<TextSource> {
  const file = await device.documents.open(project.sourcePath);
  if (!file) throw new Error(`${project.sourcePath} is missing`);
  return file;
}

/** Runs the editor's one job. Resolves to whether it ran to its end; a failure is told, and a cancel is not. */
async function runWorkJob(
  app: App,
  kind: 'load' | 'render',
  failure: string,
  run: (session: Session, pace: Pace) => Promise<void>,
): Promise<boolean> {
  const { session } = app.work.get();
  if (!session) return false;
  const job = app.startJob('work', (percent) => app.work.update({ job: { kind, percent } }));
  app.work.update({ job: { kind, percent: 0 } });
  try {
    await run(session, job.pace);
    return true;
  } catch (error) {
    if (job.isCancelled()) return false;
    logFailure(error);
    tell(app, failure);
    return false;
  } finally {
    if (!job.isCancelled()) app.work.update({ job: null });
  }
}

/** Decodes and analyses the source, unless that has been done. */
async function loadSource(app: App, project: Project, pace: Pace): Promise<Loaded> {
  let { source, spectrogram } = app.work.get();
  if (!source) {
    const { pcm, peakDb } = await importAudio(
      await openSource(app, project),
      app.device.m4a,
      pace.part(0, 0.2),
    );
    source = { pcm, peakDb };
  }
  spectrogram ??= await computeSpectrogram(source.pcm.channels[0], pace.part(0.2, 1));
  await pace.step(1);
  app.work.update({ source, spectrogram });
  return { ...source, spectrogram };
}

/** The system may have emptied the cache, and then there is simply no render. */
async function loadRender(
  app: App,
  { lastRender: info }: Project,
  { pcm }: Loaded,
  pace: Pace,
): Promise<LoadedRender | null> {
  const read = (path: string): Promise<Pcm | null> =>
    readSamples(app.device.cache, path, pcm, pace.part(0, 0));
  const processed = info && (await read(info.processedPath));
  const removed = processed && (await read(info.removedPath));
  if (!removed) return null;
  return { info, processed, removed, spectrogram: await computeSpectrogram(processed.channels[0], pace) };
}

/** Brings the open work's audio, spectrogram and last render into memory. */
export function openEditor(app: App): Promise<boolean> {
  return runWorkJob(app, 'load', 'This project’s audio could not be read', async (session, pace) => {
    const split = session.project.lastRender ? 0.6 : 1;
    await hashRegions(app, session);
    const loaded = await loadSource(app, session.project, pace.part(0, split));
    const render =
      app.work.get().render ?? (await loadRender(app, session.project, loaded, pace.part(split, 1)));
    await pace.step(1);
    app.work.update({ render });
  });
}

export function closeEditor(app: App): void {
  stopPlayback(app);
  app.cancelJob('work');
  app.work.update({ job: null });
  app.playback.update({ signal: 'original' });
}

/** Renders the regions as they are now. An edit meanwhile changes their hash, and so leaves the result stale. */
export function renderWork(app: App): Promise<boolean> {
  const { cache, newId } = app.device;
  return runWorkJob(app, 'render', 'Render failed; try fewer regions or restart', async (started, pace) => {
    const stem = `${RENDERS_FOLDER}/${newId()}`;
    const paths = { processedPath: `${stem}-processed.f32`, removedPath: `${stem}-removed.f32` };
    let render: LoadedRender;
    try {
      const regionsHash = await hashRegions(app, started);
      const source = await loadSource(app, started.project, pace.part(0, 0));
      const { processed, removed, changed } = await renderCuts(
        source.pcm,
        started.project.regions,
        pace.part(0, 0.68),
      );
      const peakDbfs = {
        original: source.peakDb,
        processed: await measurePeak(processed, pace.part(0.68, 0.73)),
        removed: await measurePeak(removed, pace.part(0.73, 0.78)),
      };
      // Parsed, so that an overflow to infinity fails here instead of spoiling the stored record.
      const info = renderInfoSchema.parse({
        ...paths,
        regionsHash,
        renderedAt: new Date().toISOString(),
        peakDbfs,
        safetyGainDb: safetyGainDb(Object.values(peakDbfs)),
      });
      const spectrogram = await reviseSpectrogram(
        source.spectrogram,
        processed.channels[0],
        changed,
        pace.part(0.78, 0.96),
      );
      await writeSamples(cache, info.processedPath, processed, pace.part(0.96, 0.98));
      await writeSamples(cache, info.removedPath, removed, pace.part(0.98, 1));
      await pace.step(1);
      render = { info, processed, removed, spectrogram };
    } catch (error) {
      await removeFiles(cache, renderPaths(paths));
      throw error;
    }

    const { session, regionsHash } = app.work.get();
    const { project } = session ?? started;
    app.work.update({
      render,
      session: { ...(session ?? started), project: { ...project, lastRender: render.info } },
    });
    if (regionsHash === render.info.regionsHash) {
      stopPlayback(app);
      app.playback.update({ signal: 'processed' });
    }
    await autosave(app);
    await removeFiles(cache, renderPaths(project.lastRender));
  });
}
