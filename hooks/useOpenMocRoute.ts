import { useNavigationState } from '@react-navigation/native';
import { useRouter } from 'expo-router';

const MOC_ROUTES = {
  detail: { name: 'mocs/[mocId]/index', pathname: '/mocs/[mocId]' },
  editor: { name: 'my-mocs/[mocId]', pathname: '/my-mocs/[mocId]' },
} as const;

/**
 * A MOC's detail and editor link to each other. The returned function goes back if the target is
 * the previous screen, since a second editor would hide the first one's unsaved changes.
 */
export function useOpenMocRoute(mocId: string): (target: keyof typeof MOC_ROUTES) => void {
  const router = useRouter();
  const previousRouteName = useNavigationState(({ routes, index }) => routes[index - 1]?.name);

  return (target) => {
    const { name, pathname } = MOC_ROUTES[target];
    if (previousRouteName === name) {
      router.back();
    } else {
      router.push({ pathname, params: { mocId } });
    }
  };
}
