import { AudioSampleSink, Input, MP4, QTFF, StreamSource } from 'mediabunny';

import { bytesOf, type ByteSource } from '@/src/audio/formats/bytes';
import type { M4aDecoder, M4aOutput, M4aProbe } from '@/src/audio/formats/m4a';

async function probe(source: ByteSource): Promise<M4aProbe | null> {
  const read = (start: number, end: number): Promise<Uint8Array> => source.read(start, end - start);
  const input = new Input({
    formats: [MP4, QTFF],
    source: new StreamSource({ getSize: () => source.size, read }),
  });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) return null;
    const durationSec = await track.computeDuration();
    // Only a decoded packet tells HE-AAC's real rate and channels.
    if (await track.canDecode()) {
      for await (const sample of new AudioSampleSink(track).samples()) {
        sample.close();
        return { sampleRate: sample.sampleRate, channels: sample.numberOfChannels, durationSec };
      }
    }
    return {
      sampleRate: await track.getSampleRate(),
      channels: await track.getNumberOfChannels(),
      durationSec,
    };
  } finally {
    input.dispose();
  }
}

async function decode(source: ByteSource, maxFrames: number): Promise<M4aOutput> {
  const facts = await probe(source);
  if (!facts) throw new Error('No audio track');
  // At any rate but the file's own, the browser would resample. It also takes the buffer, hence the copy.
  const context = new OfflineAudioContext(1, 1, facts.sampleRate);
  const audio = await context.decodeAudioData((await source.read(0, source.size)).slice().buffer);
  const channels = audio.numberOfChannels;
  const kept = Math.min(audio.length, maxFrames);
  const samples = new Float32Array(kept * channels);
  for (let channel = 0; channel < channels; channel++) {
    const data = audio.getChannelData(channel);
    for (let i = 0; i < kept; i++) samples[i * channels + channel] = data[i];
  }
  return { sampleRate: audio.sampleRate, channels, frames: audio.length, samples: bytesOf(samples) };
}

export const m4a: M4aDecoder = { probe, decode };
