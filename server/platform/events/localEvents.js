/** Lets a feature await higher features of the same process, outside a command. */
export function createLocalEvents() {
    const listenersByName = new Map();
    const getListeners = (name) => listenersByName.get(name) ?? [];

    return {
        addListener: (name, listener) => listenersByName.set(name, [...getListeners(name), listener]),

        /** Resolves once every listener has, and rejects when one does. */
        emitEvent: (name, payload) => Promise.all(getListeners(name).map((listener) => listener(payload))),
    };
}
