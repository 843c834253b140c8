/** `errors` is keyed by error code. The Romanian and Hungarian texts are model-labelled. */
export const MESSAGES = {
    en: {
        user: {
            title: 'Delete my user',
            description: "This can't be undone.",
            consequences: [
                'Your name, email and password are deleted, and your phones are signed out.',
                'Activity no longer shows your name.',
                'The screens, media and playlists stay with the account.',
            ],
            submit: 'Delete my user',
            complete: {title: 'Your user is deleted', description: 'You can now remove the Vitrina app from your phone.'},
        },
        account: {
            title: 'Delete the account',
            description: "Only an owner can do this, and it can't be undone.",
            consequences: [
                'Every TV is unpaired and stops showing your content.',
                'All media, playlists, reports and activity are deleted.',
                'Every user of the account is deleted and signed out.',
            ],
            submit: 'Delete everything',
            complete: {title: 'The account is deleted', description: 'A TV that is offline clears its content when it next connects.'},
        },
        errors: {
            invalid_credentials: 'The email or password is incorrect, or this user is already deleted.',
            forbidden: 'Only an owner can delete the account. You can delete your own user with the link below.',
            last_owner:
                "You are the account's only owner. Make someone else an owner in the app, or delete the account with the link below.",
        },
    },
    ro: {
        user: {
            title: 'Șterge-mi utilizatorul',
            description: 'Acțiunea nu poate fi anulată.',
            consequences: [
                'Numele, adresa de e-mail și parola ta se șterg, iar telefoanele tale sunt deconectate.',
                'Numele tău nu mai apare în Activitate.',
                'Ecranele, fișierele și playlisturile rămân în cont.',
            ],
            submit: 'Șterge-mi utilizatorul',
            complete: {title: 'Utilizatorul tău a fost șters', description: 'Acum poți dezinstala aplicația Vitrina de pe telefon.'},
        },
        account: {
            title: 'Șterge contul',
            description: 'Doar un proprietar poate face asta, iar acțiunea nu poate fi anulată.',
            consequences: [
                'Toate televizoarele sunt dezasociate și nu mai afișează conținutul tău.',
                'Toate fișierele, playlisturile, rapoartele și activitatea se șterg.',
                'Toți utilizatorii contului sunt șterși și deconectați.',
            ],
            submit: 'Șterge tot',
            complete: {title: 'Contul a fost șters', description: 'Un televizor offline își șterge conținutul la următoarea conectare.'},
        },
        errors: {
            invalid_credentials: 'Adresa de e-mail sau parola este greșită, ori utilizatorul a fost deja șters.',
            forbidden: 'Doar un proprietar poate șterge contul. Îți poți șterge propriul utilizator cu linkul de mai jos.',
            last_owner: 'Ești singurul proprietar al contului. Numește alt proprietar în aplicație sau șterge contul cu linkul de mai jos.',
        },
    },
    hu: {
        user: {
            title: 'A felhasználóm törlése',
            description: 'Ez nem vonható vissza.',
            consequences: [
                'A neved, az e-mail-címed és a jelszavad törlődik, a telefonjaidat pedig kijelentkeztetjük.',
                'A neved nem jelenik meg többé a Tevékenység oldalon.',
                'A kijelzők, a fájlok és a lejátszási listák a fiókban maradnak.',
            ],
            submit: 'A felhasználóm törlése',
            complete: {title: 'A felhasználód törölve', description: 'Most már eltávolíthatod a Vitrina alkalmazást a telefonodról.'},
        },
        account: {
            title: 'A fiók törlése',
            description: 'Ezt csak tulajdonos teheti meg, és nem vonható vissza.',
            consequences: [
                'Minden tévé párosítása megszűnik, és nem mutatják tovább a tartalmadat.',
                'Minden fájl, lejátszási lista, jelentés és tevékenység törlődik.',
                'A fiók minden felhasználóját töröljük és kijelentkeztetjük.',
            ],
            submit: 'Minden törlése',
            complete: {title: 'A fiók törölve', description: 'Az offline tévék a következő kapcsolódáskor törlik a tartalmukat.'},
        },
        errors: {
            invalid_credentials: 'Hibás az e-mail-cím vagy a jelszó, vagy ezt a felhasználót már törölték.',
            forbidden: 'A fiókot csak tulajdonos törölheti. A saját felhasználódat az alábbi linken törölheted.',
            last_owner:
                'Te vagy a fiók egyetlen tulajdonosa. Nevezz ki másik tulajdonost az alkalmazásban, vagy töröld a fiókot az alábbi linken.',
        },
    },
};
