import { registerApiListeners } from '@/redux/api/registerApiListeners';
import { registerBagCodeListeners } from '@/redux/bagCodes/registerBagCodeListeners';
import { registerPreferencesListeners } from '@/redux/preferences/registerPreferencesListeners';
import { registerSessionListeners } from '@/redux/session/registerSessionListeners';
import { registerSyncListeners } from '@/redux/sync/registerSyncListeners';
import type { AppStartListening } from '@/redux/types';
import { registerValuationListeners } from '@/redux/valuation/registerValuationListeners';

export function registerListeners(startListening: AppStartListening): void {
  registerApiListeners(startListening);
  registerBagCodeListeners(startListening);
  registerPreferencesListeners(startListening);
  registerSessionListeners(startListening);
  registerSyncListeners(startListening);
  registerValuationListeners(startListening);
}
