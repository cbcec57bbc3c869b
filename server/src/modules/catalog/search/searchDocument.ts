import type { ItemSummary } from '../schemas';

export interface SearchDocument {
  item: ItemSummary;
  /** Names of the themes below the top-level one, such as "Ultimate Collector Series". */
  subthemes: string | null;
  /** How many content rows of other items name this one. */
  appearanceCount: number;
}
