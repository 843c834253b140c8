/** Returns undefined when `text` is absent, is not JSON, or does not match the zod `schema`. */
export function parseJson(text, schema) {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}
