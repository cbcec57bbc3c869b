/** Removes case, accents, spaces and punctuation within each text: "X-Wing" gives "xwing". */
export function toSearchKey(...texts: (string | null | undefined)[]): string {
  return texts
    .join('|')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’"().,:/#&!-]/g, '');
}

/** Returns a test of whether a search key holds every word of `query`, in any order. */
export function createTextMatcher(query: string): (searchKey: string) => boolean {
  const terms = query
    .replace(/(\d) ?x ?(?=\d)/gi, '$1x')
    .split(/\s+/)
    .map((word) => toSearchKey(word));
  return (searchKey) => terms.every((term) => searchKey.includes(term));
}
