/** Keeps the address that fills in Sign-in current, since the user can change it on any device. Returns a function that stops it. */
export function startLastEmailSync({preferences, userResource}) {
    function syncLastEmail() {
        const {data: user, isFromCache} = userResource.loader.state.getValue();

        if (user && !isFromCache && user.email !== preferences.getPreference('lastEmail')) {
            preferences.setPreference('lastEmail', user.email);
        }
    }

    return userResource.loader.state.subscribe(syncLastEmail);
}
