export type DisplayCurrency =
  'USD' | 'EUR' | 'GBP' | 'CAD' | 'AUD' | 'NZD' | 'CHF' | 'SEK' | 'DKK' | 'NOK' | 'PLN' | 'JPY';
export interface User {
  id: string;
  email: string;
  displayName: string;
  displayCurrency: DisplayCurrency | null;
}
export interface ErrorResponse {
  error: { code: string; fields?: Record<string, string> };
}
