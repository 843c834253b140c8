import {sessionSchema} from '@vitrina/contract';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {createTaskQueue, ignoreError} from 'core/primitives/tasks';

const INSTALLATION_ID_KEY = 'installationId';

const storedValueSchema = z.object({
    session: sessionSchema
        // refreshKey is the Idempotency-Key of a refresh whose response has not arrived.
        .extend({biometricEnabled: z.boolean(), refreshKey: z.string().nullish()})
        .nullable()
        .catch(null),
    // The tokens of ended sessions that the server has yet to revoke.
    pendingRevocations: z.array(sessionSchema.pick({accessToken: true, refreshToken: true})).catch([]),
});

/** Keeps the secure store's value in memory and writes it through. */
export function createSessionStorage({secureStore, keyValueStore}) {
    const enqueueTask = createTaskQueue();
    let value = storedValueSchema.parse({});
    let installationId = null;

    async function loadInstallationId() {
        installationId ??= (await keyValueStore.readValues([INSTALLATION_ID_KEY]))[0];

        if (!installationId) {
            const newId = createUuid();

            // The iOS keychain outlasts an uninstall, so its item belongs to an earlier installation.
            await secureStore.clearValue();
            await keyValueStore.writeEntries([[INSTALLATION_ID_KEY, newId]]);
            installationId = newId;
        }

        return installationId;
    }

    return {
        getValue: () => value,
        getInstallationId: () => enqueueTask(loadInstallationId),

        loadValue: () =>
            enqueueTask(async () => {
                const initialValue = value;

                await loadInstallationId();

                const storedValue = storedValueSchema.parse({...(await secureStore.readValue())});

                // A value saved during the read is newer.
                if (value === initialValue) {
                    value = storedValue;
                }
            }),

        /** Takes effect at once. If the secure store fails, the value holds until the app exits. */
        saveChanges(changes) {
            const nextValue = {...value, ...changes};

            value = nextValue;

            return enqueueTask(() =>
                nextValue.session || nextValue.pendingRevocations.length > 0 ? secureStore.writeValue(nextValue) : secureStore.clearValue(),
            ).catch(ignoreError);
        },
    };
}
