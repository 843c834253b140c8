import pg from 'pg';

const UUID_BYTES = 16;

const formatInt32 = (value) => value.toString(16).padStart(8, '0');

/** Encodes valid UUIDs as a binary `uuid[]` parameter, which PostgreSQL reads several times faster than the text form. */
export function encodeIdArray(ids) {
    // The dimension count, the null flag, the element type, the length and the lower bound.
    const header = [1, 0, pg.types.builtins.UUID, ids.length, 1].map(formatInt32).join('');

    // Each element is preceded by its length.
    return Buffer.from([header, ...ids].join(formatInt32(UUID_BYTES)).replaceAll('-', ''), 'hex');
}
