// The Romanian and Hungarian texts are model-labelled. A count follows a label, so that no noun has to agree with it.
const TEXTS = {
    en: {
        region: 'en-GB',
        title: 'Proof of play',
        plays: 'Plays',
        time: 'Time on screen',
        screens: 'Screens',
        days: 'Days shown',
        currentFile: 'Current file',
        replacedFile: 'Replaced file',
        earlierFiles: 'Earlier files',
        otherScreens: 'Other screens',
        noPicture: 'Picture no longer stored',
        noPlays: 'No plays on these dates',
        playsPerScreen: 'Plays per screen',
        note: 'Plays as reported by each screen, on its local dates. A screen that is offline reports when it reconnects.',
        created: 'Created',
        units: ['h', 'min', 's'],
    },
    ro: {
        region: 'ro',
        title: 'Dovadă de difuzare',
        plays: 'Redări',
        time: 'Timp pe ecran',
        screens: 'Ecrane',
        days: 'Zile de difuzare',
        currentFile: 'Fișierul actual',
        replacedFile: 'Fișier înlocuit',
        earlierFiles: 'Fișiere mai vechi',
        otherScreens: 'Alte ecrane',
        noPicture: 'Imaginea nu mai este păstrată',
        noPlays: 'Nicio redare în aceste zile',
        playsPerScreen: 'Redări pe ecran',
        note: 'Redările sunt raportate de fiecare ecran, după data sa locală. Un ecran offline le trimite când se reconectează.',
        created: 'Creat',
        units: ['h', 'min', 's'],
    },
    hu: {
        region: 'hu',
        title: 'Megjelenési igazolás',
        plays: 'Lejátszások',
        time: 'Lejátszási idő',
        screens: 'Kijelzők',
        days: 'Megjelenési napok',
        currentFile: 'Jelenlegi fájl',
        replacedFile: 'Lecserélt fájl',
        earlierFiles: 'Korábbi fájlok',
        otherScreens: 'További kijelzők',
        noPicture: 'A kép már nincs meg',
        noPlays: 'Ezeken a napokon nem volt lejátszás',
        playsPerScreen: 'Lejátszások kijelzőnként',
        note: 'A kijelzők által jelentett lejátszások, helyi dátum szerint. Az offline kijelző újracsatlakozáskor küldi el az adatait.',
        created: 'Készült',
        units: ['óra', 'perc', 'mp'],
    },
};

/** Returns the proof's labels and formatters in `locale`. */
export function createProofTexts(locale) {
    const {region, units, ...labels} = TEXTS[locale];
    const {format: formatNumber} = new Intl.NumberFormat(region);
    const createDateFormat = (options) => new Intl.DateTimeFormat(region, {...options, timeZone: 'UTC'});

    return {
        ...labels,
        formatNumber,
        formatInstant: (instant) => `${createDateFormat({dateStyle: 'long', timeStyle: 'short'}).format(instant)} UTC`,
        formatRange: (from, to, month = 'long') =>
            createDateFormat({day: 'numeric', month, year: 'numeric'}).formatRange(new Date(from), new Date(to)).replace(/\s/g, ' '),

        /** Gives hours and minutes, or minutes and seconds, rounded down. */
        formatDuration(durationSec) {
            const values = [Math.floor(durationSec / 3_600), Math.floor(durationSec / 60) % 60, durationSec < 3_600 ? durationSec % 60 : 0];
            const parts = values.flatMap((value, index) => (value > 0 ? `${formatNumber(value)} ${units[index]}` : []));

            return parts.join(' ') || `0 ${units[2]}`;
        },
    };
}
