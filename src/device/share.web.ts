import type { Device } from './types';

/** A browser's way to hand a file over is to download it. */
export const share: Device['share'] = async ({ uri, name }) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};
