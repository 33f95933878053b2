import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { Device } from './types';

function untilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (!isLoaded && !error) return;
      subscription.remove();
      if (error) reject(new Error(error));
      else resolve();
    });
    if (player.isLoaded) resolve();
  });
}

/** expo-audio serves the phones and the browser alike. */
export const play: Device['play'] = async (uri, fromSec, onEnd) => {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  // Otherwise iOS ends the audio session just after the old player pauses, and cuts off the new one.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  const release = (): void => {
    player.pause();
    player.remove();
    player.release();
  };
  try {
    await untilLoaded(player);
    // Without a tolerance of 0, iOS may seek to anywhere nearby.
    if (fromSec > 0) await player.seekTo(fromSec, 0, 0);
  } catch (error) {
    release();
    throw error;
  }

  let hasSounded = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const isInterrupted = hasSounded && player.paused && !status.isBuffering;
    hasSounded ||= status.playing;
    if (status.didJustFinish || status.error || isInterrupted) onEnd();
  });
  player.play();
  return {
    positionSec: () => player.currentTime,
    stop() {
      subscription.remove();
      release();
    },
  };
};
