import type { DisplayCurrency } from '@/redux/api/generated/studshelfApi';

export type Appearance = 'system' | 'light' | 'dark';

export interface Preferences {
  appearance: Appearance;
  hasSeenWelcome: boolean;
  /** The currency that was chosen on this device. A signed-in user's own choice overrides it. */
  chosenCurrency: DisplayCurrency | null;
  /** True until the signed-in user's account has `chosenCurrency`, which applies meanwhile. */
  isCurrencyPending: boolean;
  /** The device's currency, once the server has confirmed that it has rates for it. */
  deviceCurrency: DisplayCurrency | null;
}
