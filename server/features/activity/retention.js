import {ACTIVITY_RETENTION_MS} from '@vitrina/contract';

const BATCH_SIZE = 5_000;

// No entry that is kept refers to a set or a name that is older.
const AGE_COLUMN_BY_TABLE = {activity_entries: 'created_at', activity_record_sets: 'last_used_at', activity_names: 'deleted_at'};

export async function deleteExpiredEntries({database, clock}) {
    const cutoff = new Date(clock.now().getTime() - ACTIVITY_RETENTION_MS);

    for (const [table, column] of Object.entries(AGE_COLUMN_BY_TABLE)) {
        const text = `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
                          SELECT ctid FROM ${table} WHERE ${column} < $1 LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
                      ))`;
        let rowCount;

        do {
            ({rowCount} = await database.query(text, [cutoff]));
        } while (rowCount === BATCH_SIZE);
    }
}
