import {z} from 'zod';
import {memoizeByReference} from 'core/primitives/memoizeByReference';

function deriveArraySchema(schema) {
    const element = getTolerantSchema(schema.element);

    // Only whole records are skipped. A record without one of its own entries, such as a playlist item, would lose it at the next save.
    return schema.element.shape?.revision
        ? z.array(element.catch(null)).transform((records) => records.filter(Boolean))
        : schema.clone({...schema.def, element});
}

/**
 * Returns the variant of a response schema that reads the data of a newer server: a list skips each record that does not match, and an
 * enum accepts any string. An unknown value stays unchanged, so that the cache keeps it. The fallback is chosen when rendering.
 */
export const getTolerantSchema = memoizeByReference((schema) => {
    const {def} = schema;

    switch (def.type) {
        case 'enum':
            return z.string();
        case 'array':
            return deriveArraySchema(schema);
        case 'union':
            return schema.clone({...def, options: def.options.map((option) => getTolerantSchema(option))});
        case 'object':
            return schema.clone({
                ...def,
                shape: Object.fromEntries(Object.entries(def.shape).map(([field, fieldSchema]) => [field, getTolerantSchema(fieldSchema)])),
            });
        default:
            return def.innerType ? schema.clone({...def, innerType: getTolerantSchema(def.innerType)}) : schema;
    }
});
