import {localeSchema, serverInfoSchema} from '@vitrina/contract';
import {z} from 'zod';
import {createObservable} from 'core/primitives/observable';
import {parseJson} from 'core/primitives/parseJson';
import {createTaskQueue, ignoreError} from 'core/primitives/tasks';

const STORAGE_KEY = 'preferences';

export const APPEARANCES = ['system', 'light', 'dark'];

/** The preferences that carry over to another server. */
export const DEVICE_PREFERENCE_KEYS = ['language', 'appearance', 'mediaViewMode'];

/** The settings of this device, per server. They outlast a sign-out. A missing or invalid value takes its default. */
const preferencesSchema = z.object({
    // Null follows the device's language.
    language: localeSchema.nullable().catch(null),
    appearance: z.enum(APPEARANCES).catch('system'),
    mediaViewMode: z.enum(['grid', 'list']).catch('grid'),
    // Has an entry for each user who answered the offer of biometric unlock.
    biometricChoiceByUserId: z.record(z.string(), z.boolean()).catch({}),
    lastUserId: z.string().nullable().catch(null),
    // Fills in the Sign-in form after a failed unlock or an expired session. A sign-out clears it.
    lastEmail: z.string().catch(''),
    // The createdAt of the newest alert that was shown as a toast.
    alertsAnnouncedUntil: z.string().nullable().catch(null),
    // The users who are no longer offered alerts by email.
    alertMailAnsweredUserIds: z.array(z.string()).catch([]),
    // The last response of GET /server-info.
    serverInfo: serverInfoSchema.nullable().catch(null),
});

export function createPreferences(keyValueStore) {
    const state = createObservable(preferencesSchema.parse({}));
    const enqueueTask = createTaskQueue();

    function loadPreferences() {
        return enqueueTask(async () => {
            const [text] = await keyValueStore.readValues([STORAGE_KEY]);

            state.patchValue(parseJson(text, preferencesSchema) ?? {});
        });
    }

    /** Takes effect at once. If storage fails, the value holds until the app exits. */
    function setPreference(key, value) {
        if (!(key in preferencesSchema.shape)) {
            throw new Error(`key must be a field of preferencesSchema, got ${key}`);
        }

        state.patchValue({[key]: value});

        return enqueueTask(() => keyValueStore.writeEntries([[STORAGE_KEY, JSON.stringify(state.getValue())]])).catch(ignoreError);
    }

    return {state, loadPreferences, getPreference: (key) => state.getValue()[key], setPreference};
}
