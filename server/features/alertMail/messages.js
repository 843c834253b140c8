/** Each advice fits one screen or many. The Romanian and Hungarian texts are model-labelled. */
export const MESSAGES = {
    en: {
        formatRemainder: (count) => `and ${count} more`,
        adviceByType: {
            screen_offline: 'Check the power and the internet connection. The Vitrina app shows the current status.',
            playback_failed: 'The files cannot be played. Open the Vitrina app to see why.',
            player_update: 'Restart the player from the Vitrina app to get the new version.',
            storage_low: 'In the Vitrina app, delete files you no longer need to make room for new ones.',
        },
        footnote: 'You switched on alerts by email in the Vitrina app.',
        form: {title: 'Stop alert emails?', description: 'Notifications on your phone stay as they are.', submit: 'Stop these emails'},
        complete: {title: 'Alert emails are off', description: 'You can switch them on again in the app’s Settings.'},
        expired: {title: 'This link no longer works', description: 'Switch off alert emails in the Vitrina app’s Settings.'},
    },
    ro: {
        formatRemainder: (count) => `și încă ${count}`,
        adviceByType: {
            screen_offline: 'Verifică alimentarea și conexiunea la internet. Starea actuală apare în aplicația Vitrina.',
            playback_failed: 'Fișierele nu pot fi redate. Deschide aplicația Vitrina ca să vezi de ce.',
            player_update: 'Repornește playerul din aplicația Vitrina ca să treacă la noua versiune.',
            storage_low: 'Șterge din aplicația Vitrina fișierele de care nu mai ai nevoie, ca să faci loc altora.',
        },
        footnote: 'Ai activat alertele prin e-mail în aplicația Vitrina.',
        form: {
            title: 'Oprești alertele prin e-mail?',
            description: 'Notificările de pe telefon rămân neschimbate.',
            submit: 'Oprește aceste mesaje',
        },
        complete: {title: 'Alertele prin e-mail sunt oprite', description: 'Le poți reporni din Setările aplicației.'},
        expired: {title: 'Linkul nu mai este valabil', description: 'Oprește alertele prin e-mail din Setările aplicației Vitrina.'},
    },
    hu: {
        formatRemainder: (count) => `és további ${count}`,
        adviceByType: {
            screen_offline: 'Ellenőrizd az áramellátást és az internetkapcsolatot. Az aktuális állapotot a Vitrina alkalmazás mutatja.',
            playback_failed: 'A fájlok nem játszhatók le. A részleteket a Vitrina alkalmazásban találod.',
            player_update: 'Az új verzióhoz indítsd újra a lejátszót a Vitrina alkalmazásból.',
            storage_low: 'Töröld a felesleges fájlokat a Vitrina alkalmazásban, hogy legyen hely az újaknak.',
        },
        footnote: 'A Vitrina alkalmazásban bekapcsoltad az e-mailes riasztásokat.',
        form: {
            title: 'Leállítod az e-mailes riasztásokat?',
            description: 'A telefonos értesítések nem változnak.',
            submit: 'Levelek leállítása',
        },
        complete: {title: 'Az e-mailes riasztások leálltak', description: 'Az alkalmazás Beállításaiban újra bekapcsolhatod őket.'},
        expired: {title: 'Ez a link már nem érvényes', description: 'Az e-mailes riasztásokat a Vitrina Beállításaiban kapcsolhatod ki.'},
    },
};
