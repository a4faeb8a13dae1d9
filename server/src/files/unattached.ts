import type { Db } from '../db/database';

/** Deletes uploads that nothing refers to. Foreign keys tell what could, so a new table needs no mention here. */
export async function deleteUnattachedFiles(db: Db, uploadedBy: string | null, before: Date): Promise<void> {
  const uses = await db.rows<{ unused: string }>(
    `select format('and not exists (select from %s where %I = files.id)', conrelid::regclass, attname) as unused
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where confrelid = 'files'::regclass`,
  );
  // An upload that is sent again must then be stored again, and not answered with the id of a file that is gone.
  await db.run(
    `with deleted as (
       delete from files where ($1::uuid is null or uploader_id = $1) and created_at <= $2
       ${uses.map((use) => use.unused).join(' ')} returning id
     )
     delete from idempotent_results where result ->> 'id' in (select id::text from deleted)`,
    [uploadedBy, before],
  );
}
