import {SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES} from './routes';

export const LINKING = {
    prefixes: ['vitrina://'],
    config: {
        initialRouteName: 'Dashboard',
        screens: Object.fromEntries([...SIGNED_OUT_ROUTES, ...SIGNED_IN_ROUTES].map(({name, path}) => [name, path])),
    },
    // Without an action, a link resets the stack, which the unsaved-changes guard intercepts. The default can replace an editor's params.
    getActionFromState: () => undefined,
};
