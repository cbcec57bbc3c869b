import type { Context, TypedResponse } from 'hono';

import { JSON_HEADERS, respondWithText } from './compressedResponse';

/**
 * Responds with `fields` and, under `listName`, a list whose elements are already JSON. The route's
 * schema checks the type of `fields`, but not of the elements.
 */
export async function respondWithSerializedList<Fields extends object, ListName extends string>(
  context: Context,
  fields: Fields,
  listName: ListName,
  serializedElements: string[],
) {
  const members = Object.entries(fields).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)}`,
  );
  members.push(`"${listName}":[${serializedElements.join()}]`);
  const response = await respondWithText(context, `{${members.join()}}`, JSON_HEADERS);
  return response as Response & TypedResponse<Fields & Record<ListName, never[]>, 200, 'json'>;
}
