/**
 * One JSON value per `namespace` in the Keychain or Keystore.
 *
 * @typedef {object} SecureStore
 * @property {(namespace?: string) => Promise<?object>} readValue Resolves to null when nothing is stored. A rejection does not mean that
 *     nothing is stored.
 * @property {(value: object, namespace?: string) => Promise<void>} writeValue
 * @property {(namespace?: string) => Promise<void>} clearValue
 */

/**
 * Unencrypted strings. Keep each value under 1 MB: Android cannot read a row of about 2 MB.
 *
 * @typedef {object} KeyValueStore
 * @property {() => Promise<string[]>} listKeys
 * @property {(keys: string[]) => Promise<Array<?string>>} readValues One value per key, null when the key is absent.
 * @property {(entries: Array<[string, string]>) => Promise<void>} writeEntries
 * @property {(keys: string[]) => Promise<void>} removeKeys
 */
