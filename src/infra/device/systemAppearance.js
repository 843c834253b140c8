import {Appearance} from 'react-native';

/** @type {SystemAppearance} */
export const systemAppearance = {
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
