import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a Google address. configure() drops existing listeners, so it runs before the first one.
NetInfo.configure({reachabilityShouldRun: () => false});

/** @type {Connectivity} */
export const connectivity = {
    // isConnected is null while the state is unknown.
    subscribe: (listener) => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
};
