import type { Config } from '../../config';

export type MediaStorage = object;

export function createMediaStorage(_config: Config): MediaStorage {
  return {};
}
