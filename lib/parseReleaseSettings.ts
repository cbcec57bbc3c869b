interface ReleaseEnvironment {
  EXPO_PUBLIC_API_URL?: string;
  EXPO_PUBLIC_SENTRY_DSN?: string;
}

export function parseReleaseSettings(environment: ReleaseEnvironment) {
  const apiUrl = environment.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl ?? ''}"`);
  }
  return { apiBaseUrl: apiUrl.replace(/\/+$/, ''), sentryDsn: environment.EXPO_PUBLIC_SENTRY_DSN };
}
