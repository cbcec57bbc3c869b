import { getInfoAsync } from 'expo-file-system/legacy';

export async function getFileSize(uri: string): Promise<number> {
  const fileInfo = await getInfoAsync(uri);
  if (!fileInfo.exists) {
    throw new Error('the picked file does not exist');
  }
  return fileInfo.size;
}
