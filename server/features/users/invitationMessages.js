import {LIMITS} from '@vitrina/contract';

const {invitationDays} = LIMITS;

/** The texts of the invitation's pages. The Romanian and Hungarian ones are model-labelled. */
export const INVITATION_MESSAGES = {
    en: {
        formatTitle: (inviterName) => `${inviterName} invites you to Vitrina`,
        roles: {
            operator: 'You will be able to set up screens and choose what they show.',
            editor: 'You will be able to add media, edit playlists and choose what screens show.',
            viewer: 'You will be able to see the screens, what they show and their reports.',
        },
        submit: 'Accept the invitation',
        footnote: 'You will sign in to the Vitrina app with this email and password.',
        errors: {
            password_required: 'Choose a password.',
            email_taken: 'This email is already in use. Use another one for this invitation.',
        },
        closed: {
            title: 'This invitation no longer works',
            description: `A link works once, for ${invitationDays} days, unless it is cancelled.`,
            sections: [
                {heading: 'Already accepted it?', paragraphs: ['Sign in to the Vitrina app with the email and password that you chose.']},
                {heading: 'Not yet?', paragraphs: ['Ask the person who invited you for a new link.']},
            ],
        },
        complete: {title: "You're in", description: 'The rest happens in the Vitrina app.'},
        listSteps: (host) => [
            'Install Vitrina on your phone.',
            'Sign in with the email and password that you just chose.',
            `If Sign-in refuses them, tap “Use another server” and enter ${host}.`,
        ],
        openApp: 'Open the app',
    },
    ro: {
        formatTitle: (inviterName) => `${inviterName} te invită în Vitrina`,
        roles: {
            operator: 'Vei putea configura ecrane și alege ce afișează.',
            editor: 'Vei putea adăuga fișiere, edita playlisturi și alege ce afișează ecranele.',
            viewer: 'Vei putea vedea ecranele, ce afișează și rapoartele lor.',
        },
        submit: 'Acceptă invitația',
        footnote: 'Te vei conecta în aplicația Vitrina cu această adresă de e-mail și această parolă.',
        errors: {password_required: 'Alege o parolă.', email_taken: 'Adresa este deja folosită. Folosește alta pentru această invitație.'},
        closed: {
            title: 'Invitația nu mai este valabilă',
            description: `Un link poate fi folosit o singură dată, timp de ${invitationDays} zile, dacă nu este anulat.`,
            sections: [
                {heading: 'Ai acceptat-o deja?', paragraphs: ['Conectează-te în aplicația Vitrina cu adresa de e-mail și parola alese.']},
                {heading: 'Încă nu?', paragraphs: ['Cere un link nou persoanei care te-a invitat.']},
            ],
        },
        complete: {title: 'Ai acces', description: 'Restul se face în aplicația Vitrina.'},
        listSteps: (host) => [
            'Instalează Vitrina pe telefon.',
            'Conectează-te cu adresa de e-mail și parola pe care tocmai le-ai ales.',
            `Dacă nu sunt acceptate, atinge „Folosește alt server” și introdu ${host}.`,
        ],
        openApp: 'Deschide aplicația',
    },
    hu: {
        formatTitle: (inviterName) => `${inviterName} meghív a Vitrinába`,
        roles: {
            operator: 'Kijelzőket állíthatsz be, és kiválaszthatod, mit mutassanak.',
            editor: 'Fájlokat tölthetsz fel, lejátszási listákat szerkeszthetsz, és kiválaszthatod, mit mutassanak a kijelzők.',
            viewer: 'Láthatod a kijelzőket, a tartalmukat és a jelentéseiket.',
        },
        submit: 'Meghívó elfogadása',
        footnote: 'Ezzel az e-mail-címmel és jelszóval jelentkezel majd be a Vitrina alkalmazásba.',
        errors: {password_required: 'Válassz jelszót.', email_taken: 'Ez a cím már használatban van. Ehhez a meghívóhoz adj meg másikat.'},
        closed: {
            title: 'Ez a meghívó már nem érvényes',
            description: `A link egyszer használható, ${invitationDays} napig, ha nem vonják vissza.`,
            sections: [
                {heading: 'Már elfogadtad?', paragraphs: ['Jelentkezz be a Vitrina alkalmazásba a választott e-mail-címmel és jelszóval.']},
                {heading: 'Még nem?', paragraphs: ['Kérj új linket attól, aki meghívott.']},
            ],
        },
        complete: {title: 'Csatlakoztál', description: 'A többit a Vitrina alkalmazásban intézheted.'},
        listSteps: (host) => [
            'Telepítsd a Vitrinát a telefonodra.',
            'Jelentkezz be az imént választott e-mail-címmel és jelszóval.',
            `Ha nem fogadja el őket, koppints erre: „Másik szerver használata”, és add meg ezt: ${host}.`,
        ],
        openApp: 'Az alkalmazás megnyitása',
    },
};
