import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Replaces Android's back action with `onBack` while `isEnabled`. The handler enabled last has priority. */
export function useAndroidBack(onBack, isEnabled = true) {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return undefined;
        }

        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();

            return true;
        });

        return () => subscription.remove();
    }, [isEnabled]);
}
