import {atom, useRecoilValue} from 'recoil';
import {memoizeByReference} from 'core/primitives/memoizeByReference';

let atomCount = 0;

const getAtom = memoizeByReference((observable) => {
    const followObservable = ({setSelf}) => {
        setSelf(observable.getValue());

        return observable.subscribe(setSelf);
    };

    // Without dangerouslyAllowMutability, a development build freezes each value recursively.
    return atom({key: `observable/${atomCount++}`, effects: [followObservable], dangerouslyAllowMutability: true});
});

/** Returns the value of an observable from `core/primitives/observable`, through a recoil atom that follows it. */
export function useObservable(observable) {
    return useRecoilValue(getAtom(observable));
}
