import { useAppSelector } from '@/hooks/useAppSelector';
import { selectToken, selectUser } from '@/redux/slices/sessionSlice';

export function useSession() {
  const user = useAppSelector(selectUser);
  const token = useAppSelector(selectToken);
  return { user, token, isSignedIn: user !== null };
}
