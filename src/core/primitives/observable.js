export function createEmitter() {
    const listeners = new Set();

    return {
        emit(event) {
            [...listeners].forEach((listener) => listener(event));
        },
        subscribe(listener) {
            listeners.add(listener);

            return () => {
                listeners.delete(listener);
            };
        },
    };
}

/** Holds one immutable value, and passes each new one to its subscribers. */
export function createObservable(initialValue) {
    const {emit, subscribe} = createEmitter();
    let value = initialValue;

    function setValue(nextValue) {
        if (nextValue !== value) {
            value = nextValue;
            emit();
        }
    }

    return {
        getValue: () => value,
        setValue,
        /** Merges `changes` into an object value. Notifies only when a field differs. */
        patchValue(changes) {
            if (Object.keys(changes).some((key) => changes[key] !== value[key])) {
                setValue({...value, ...changes});
            }
        },
        subscribe: (listener) => subscribe(() => listener(value)),
    };
}

/** Returns one function that calls each of `cleanups`. */
export function combineCleanups(...cleanups) {
    return () => cleanups.forEach((cleanup) => cleanup());
}
