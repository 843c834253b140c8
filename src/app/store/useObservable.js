import {atom, useRecoilValue} from 'recoil';

const atomByObservable = new WeakMap();
let atomCount = 0;

function getAtom(observable) {
    if (!atomByObservable.has(observable)) {
        const followObservable = ({setSelf}) => {
            setSelf(observable.getValue());

            return observable.subscribe(setSelf);
        };

        atomByObservable.set(
            observable,
            // Without dangerouslyAllowMutability, a development build freezes each value recursively.
            atom({key: `observable/${atomCount++}`, effects: [followObservable], dangerouslyAllowMutability: true}),
        );
    }

    return atomByObservable.get(observable);
}

/** Returns the value of an observable from `core/primitives/observable`, through a recoil atom that follows it. */
export function useObservable(observable) {
    return useRecoilValue(getAtom(observable));
}
