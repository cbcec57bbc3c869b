import { writePreferences } from '@/lib/storage/preferencesStorage';
import { preferencesChanged } from '@/redux/slices/preferencesSlice';
import type { AppStartListening } from '@/redux/types';

export function registerPreferencesListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: preferencesChanged,
    effect: (_action, { getState, extra }) =>
      writePreferences(extra.services.keyValueStorage, getState().preferences),
  });
}
