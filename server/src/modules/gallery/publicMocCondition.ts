import { sql } from 'drizzle-orm';

import { precompileSql } from '../../db/precompileSql';
import { users } from '../auth/tables';
import { mediaFiles } from '../media/tables';
import { mocs } from '../mocs/tables';
import { mocTakedowns } from '../moderation/tables';

/**
 * Decides every public read of a row of `mocs`, its files included. The subqueries are scalar
 * because the optimizer may run an EXISTS over its whole table rather than once per row.
 */
export const isPublicMoc = precompileSql(sql`(
  ${mocs.visibility} = 'published'
  and (
    select 1 from ${mediaFiles} as photo
    where photo.owner_id = ${mocs.id} and photo.user_id = ${mocs.userId}
      and photo.owner_type = 'moc' and photo.media_role = 'photo'
    limit 1
  ) is not null
  and (select 1 from ${mocTakedowns} as takedown where takedown.moc_id = ${mocs.id}) is null
  and (select builder.suspended_at from ${users} as builder where builder.id = ${mocs.userId}) is null
)`);
