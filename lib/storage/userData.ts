import type { Services } from '@/types/services';

export function getUserKeyPrefix(userId: string): string {
  return `user:${userId}:`;
}

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export async function eraseUserData(services: Services, userId: string): Promise<void> {
  const { keyValueStorage, fileStorage, imageCache } = services;
  const keys = await keyValueStorage.getAllKeys();
  await Promise.all([
    keyValueStorage.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId)))),
    fileStorage.deleteDirectory(getUserDirectory(userId)),
    fileStorage.deleteTemporaryFiles(),
    imageCache.clearImages(),
  ]);
}
