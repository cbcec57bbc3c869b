import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/lib/services/deviceServices';
import type { Services } from '@/types/services';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

export async function createDevelopmentServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('@/dev/browser/createBrowserServices');
    // End-to-end tests set this key, so that one web build serves any server.
    const apiBaseUrl = localStorage.getItem('apiBaseUrl');
    return createBrowserServices(apiBaseUrl ?? `http://${location.hostname}:${API_PORT}`);
  }
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDeviceServices({ apiBaseUrl: `http://${hostname}:${API_PORT}` });
}
