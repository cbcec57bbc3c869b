import { useStore } from 'react-redux';

import type { AppStore } from '@/redux/types';

export const useAppStore = useStore.withTypes<AppStore>();
