const romanianPluralRules = new Intl.PluralRules('ro');

/** "2 ecrane" and "101 ecrane", but "20 de ecrane". */
function formatRomanianScreenCount(count) {
    return `${count} ${romanianPluralRules.select(count) === 'few' ? 'ecrane' : 'de ecrane'}`;
}

// The Romanian and Hungarian texts are model-labelled. No word in them has to agree with a screen's name.
const MESSAGES = {
    en: {
        formatRemainder: (count) => `${count} more`,
        screen_offline: {
            formatTitle: ({screenName}) => `${screenName} is offline`,
            formatGroupTitle: (count) => `${count} screens are offline`,
            body: 'Check its power and internet connection.',
        },
        playback_failed: {
            formatTitle: ({screenName}) => `${screenName} is not playing`,
            formatGroupTitle: (count) => `${count} screens are not playing`,
            body: 'The TV is on, but cannot play its files. Tap to see why.',
        },
        player_update: {
            formatTitle: ({screenName}) => `Player update for ${screenName}`,
            formatGroupTitle: (count) => `Player update for ${count} screens`,
            body: 'Restart the player to get the new version.',
        },
        storage_low: {
            formatTitle: ({storagePercent}) => `Storage is ${storagePercent}% full`,
            body: 'Delete files you no longer need to make room for new ones.',
        },
    },
    ro: {
        formatRemainder: (count) => `încă ${count}`,
        screen_offline: {
            formatTitle: ({screenName}) => `Ecranul „${screenName}” este offline`,
            formatGroupTitle: (count) => `${formatRomanianScreenCount(count)} sunt offline`,
            body: 'Verifică alimentarea și conexiunea la internet.',
        },
        playback_failed: {
            formatTitle: ({screenName}) => `Ecranul „${screenName}” nu redă`,
            formatGroupTitle: (count) => `${formatRomanianScreenCount(count)} nu redau`,
            body: 'Televizorul e pornit, dar nu poate reda fișierele. Atinge ca să vezi de ce.',
        },
        player_update: {
            formatTitle: ({screenName}) => `Actualizare de player pentru „${screenName}”`,
            formatGroupTitle: (count) => `Actualizare de player pentru ${formatRomanianScreenCount(count)}`,
            body: 'Repornește playerul ca să treacă la noua versiune.',
        },
        storage_low: {
            formatTitle: ({storagePercent}) => `Spațiul de stocare este ${storagePercent}% ocupat`,
            body: 'Șterge fișierele de care nu mai ai nevoie ca să faci loc altora.',
        },
    },
    hu: {
        formatRemainder: (count) => `további ${count}`,
        screen_offline: {
            formatTitle: ({screenName}) => `${screenName}: a kijelző offline`,
            formatGroupTitle: (count) => `${count} kijelző offline`,
            body: 'Ellenőrizd az áramellátást és az internetkapcsolatot.',
        },
        playback_failed: {
            formatTitle: ({screenName}) => `${screenName}: leállt a lejátszás`,
            formatGroupTitle: (count) => `${count} kijelzőn leállt a lejátszás`,
            body: 'A tévé be van kapcsolva, de nem tudja lejátszani a fájlokat. Koppints a részletekért.',
        },
        player_update: {
            formatTitle: ({screenName}) => `${screenName}: frissíthető a lejátszó`,
            formatGroupTitle: (count) => `${count} kijelzőn frissíthető a lejátszó`,
            body: 'Az új verzióhoz indítsd újra a lejátszót.',
        },
        storage_low: {
            formatTitle: ({storagePercent}) => `A tárhely ${storagePercent}%-a foglalt`,
            body: 'Töröld a felesleges fájlokat, hogy legyen hely az újaknak.',
        },
    },
};

const MAX_LISTED_NAME_COUNT = 3;

/** @param {{type: string, screenName: ?string, storagePercent: ?number}} alert */
export function formatAlertMessage(alert, locale) {
    return MESSAGES[locale][alert.type].formatTitle(alert);
}

/** Returns the `{title, body}` of a notification for one or more `alerts` of the same type. */
export function formatNotificationText(alerts, locale) {
    const {formatRemainder, [alerts[0].type]: messages} = MESSAGES[locale];

    if (alerts.length === 1) {
        return {title: messages.formatTitle(alerts[0]), body: messages.body};
    }

    const names = alerts.slice(0, MAX_LISTED_NAME_COUNT).map(({screenName}) => screenName);
    const listItems = alerts.length > names.length ? [...names, formatRemainder(alerts.length - names.length)] : names;

    return {title: messages.formatGroupTitle(alerts.length), body: new Intl.ListFormat(locale).format(listItems)};
}
