import type { User } from '@/redux/api/generated/studshelfApi';
import type { Services } from '@/types/services';

const USER_KEY = 'session:user';

export interface Session {
  user: User;
  token: string;
}

export async function readSession(services: Services): Promise<Session | null> {
  const [storedUser, token] = await Promise.all([
    services.keyValueStorage.getItem(USER_KEY),
    services.tokenStorage.getToken(),
  ]);
  if (token === null) {
    return null;
  }
  if (storedUser === null) {
    // The iOS keychain survives reinstallation, and AsyncStorage does not.
    await services.tokenStorage.deleteToken();
    return null;
  }
  return { user: JSON.parse(storedUser), token };
}

export async function writeUser(services: Services, user: User): Promise<void> {
  await services.keyValueStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function writeSession(services: Services, { user, token }: Session): Promise<void> {
  // If a later step fails, an earlier token would send this user's records to another account.
  await services.tokenStorage.deleteToken();
  await writeUser(services, user);
  await services.tokenStorage.setToken(token);
}

export async function deleteSession(services: Services): Promise<void> {
  await Promise.all([
    services.tokenStorage.deleteToken(),
    services.keyValueStorage.multiRemove([USER_KEY]),
  ]);
}
