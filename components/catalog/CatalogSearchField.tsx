import type { ComponentProps } from 'react';

import { SearchField } from '@/components/forms/SearchField';

/** The limit of the `q` parameter of GET /catalog. */
export const MAX_QUERY_LENGTH = 200;

export function CatalogSearchField(props: Omit<ComponentProps<typeof SearchField>, 'placeholder'>) {
  return (
    <SearchField placeholder="Search by name or number" maxLength={MAX_QUERY_LENGTH} {...props} />
  );
}
