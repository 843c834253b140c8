/** The Romanian and Hungarian texts are model-labelled. */
export const MESSAGES = {
    en: {
        mail: {
            subject: 'Reset your Vitrina password',
            paragraphs: ['Someone asked to reset your password. The link works once, for an hour.'],
            footnote: 'If it was not you, ignore this email. Your password stays as it is.',
        },
        form: {
            title: 'Choose a new password',
            formatDescription: (email) => `For ${email}. You will be signed out on all your phones.`,
            label: 'New password',
            submit: 'Save password',
        },
        complete: {title: 'Your password is changed', description: 'Go back to the Vitrina app and sign in with it.'},
        expired: {
            title: 'This link no longer works',
            description: 'If you have just chosen a password, sign in with it. Otherwise tap “Forgot your password?” in the Vitrina app.',
        },
    },
    ro: {
        mail: {
            subject: 'Resetează-ți parola Vitrina',
            paragraphs: ['Cineva a cerut resetarea parolei tale. Linkul poate fi folosit o singură dată, timp de o oră.'],
            footnote: 'Dacă nu ai fost tu, ignoră acest mesaj. Parola rămâne neschimbată.',
        },
        form: {
            title: 'Alege o parolă nouă',
            formatDescription: (email) => `Pentru ${email}. Te vom deconecta de pe toate telefoanele.`,
            label: 'Parola nouă',
            submit: 'Salvează parola',
        },
        complete: {title: 'Parola a fost schimbată', description: 'Revino în aplicația Vitrina și conectează-te cu ea.'},
        expired: {
            title: 'Linkul nu mai este valabil',
            description: 'Dacă tocmai ai ales o parolă, conectează-te cu ea. Altfel, atinge „Ai uitat parola?” în aplicația Vitrina.',
        },
    },
    hu: {
        mail: {
            subject: 'Állíts be új Vitrina-jelszót',
            paragraphs: ['Valaki új jelszót kért a felhasználódhoz. A link egyszer használható, és egy óráig érvényes.'],
            footnote: 'Ha nem te voltál, hagyd figyelmen kívül ezt a levelet. A jelszavad nem változik.',
        },
        form: {
            title: 'Új jelszó megadása',
            formatDescription: (email) => `Felhasználó: ${email}. Minden telefonodon kijelentkeztetünk.`,
            label: 'Új jelszó',
            submit: 'Jelszó mentése',
        },
        complete: {title: 'Megváltozott a jelszavad', description: 'Térj vissza a Vitrina alkalmazásba, és jelentkezz be vele.'},
        expired: {
            title: 'Ez a link már nem érvényes',
            description:
                'Ha most adtál meg új jelszót, jelentkezz be vele. Különben koppints az alkalmazásban erre: „Elfelejtetted a jelszavad?”',
        },
    },
};
