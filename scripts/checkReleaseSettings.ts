// EAS Build runs this after installing packages. A release without valid settings would otherwise
// build, and then stop at launch.
import { parseReleaseSettings } from '../lib/parseReleaseSettings';

if (process.env.EAS_BUILD_PROFILE !== 'development') {
  parseReleaseSettings({ EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL });
}
