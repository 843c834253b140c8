import {configureReanimatedLogger, ReanimatedLogLevel, setUpTests} from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

setUpTests();
// DraggableFlatList passes dependency arrays, about which Reanimated warns on a phone.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
