import {resolveLocale} from '@vitrina/contract';
import {isTransientError} from 'core/api/ApiError';
import {combineCleanups, createObservable} from 'core/primitives/observable';

/** Returns an observable of the effective language: the preference, or else the device's, which is read again on each lifecycle change. */
export function observeLanguage({preferences, deviceInfo, appLifecycle}) {
    const resolveLanguage = () => preferences.getPreference('language') ?? resolveLocale(deviceInfo.getLanguageTag());
    const language = createObservable(resolveLanguage());
    const updateLanguage = () => language.setValue(resolveLanguage());

    preferences.state.subscribe(updateLanguage);
    appLifecycle.subscribe(updateLanguage);

    return language;
}

/**
 * Sets the user's `locale`, which a newly paired player takes, to the effective language. Each language is sent once per call, so
 * that two devices with different languages do not overwrite each other in a loop. Returns a function that stops it.
 */
export function startLocaleSync({language, userResource, api}) {
    let syncedLocale = null;

    async function syncLocale() {
        const {data: user, isFromCache} = userResource.loader.state.getValue();
        const locale = language.getValue();

        if (!user || isFromCache || locale === syncedLocale) {
            return;
        }

        // After an earlier request, user.locale may be about to change.
        const isUpToDate = syncedLocale === null && user.locale === locale;

        syncedLocale = locale;

        if (!isUpToDate) {
            await userResource
                .saveChanges({locale}, () => api.updateUser({locale}))
                .catch((error) => {
                    if (isTransientError(error)) {
                        syncedLocale = null;
                    }
                });
        }
    }

    return combineCleanups(language.subscribe(syncLocale), userResource.loader.state.subscribe(syncLocale));
}
