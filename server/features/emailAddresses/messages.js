/** The Romanian and Hungarian texts are model-labelled. */
export const MESSAGES = {
    en: {
        confirmationMail: {
            subject: 'Confirm your email address',
            paragraphs: ['This address was entered for a Vitrina user. If that was you, confirm it. The link works for 7 days.'],
            footnote: 'If it was not you, do not confirm it. You can ignore this email.',
        },
        formatChangeMail: (email) => ({
            subject: 'Your email address was changed',
            paragraphs: [`You now sign in to Vitrina with ${email}.`],
            footnote: 'If you did not do this, contact your account’s owner or your administrator right away.',
        }),
        formatForm: (email) => ({title: 'Confirm your email', description: `Use ${email} for your Vitrina sign-in?`}),
        submit: 'Confirm my email',
        formatComplete: (email) => ({
            title: 'Your email is confirmed',
            description: `You sign in with ${email}. You can go back to the app.`,
        }),
        expired: {title: 'This link no longer works', description: 'Open Settings in the Vitrina app to send a new one.'},
        taken: {title: 'This address is in use', description: 'Another user has it now. Choose another one in the app’s Settings.'},
    },
    ro: {
        confirmationMail: {
            subject: 'Confirmă-ți adresa de e-mail',
            paragraphs: [
                'Această adresă a fost introdusă pentru un utilizator Vitrina. Dacă tu ai introdus-o, confirm-o. Linkul este valabil 7 zile.',
            ],
            footnote: 'Dacă nu ai fost tu, nu o confirma. Poți ignora acest mesaj.',
        },
        formatChangeMail: (email) => ({
            subject: 'Adresa ta de e-mail a fost schimbată',
            paragraphs: [`De acum te conectezi în Vitrina cu ${email}.`],
            footnote: 'Dacă nu ai făcut tu schimbarea, contactează imediat proprietarul contului sau administratorul.',
        }),
        formatForm: (email) => ({title: 'Confirmă-ți adresa', description: `Folosești ${email} pentru conectarea în Vitrina?`}),
        submit: 'Confirmă adresa',
        formatComplete: (email) => ({title: 'Adresa este confirmată', description: `Te conectezi cu ${email}. Poți reveni în aplicație.`}),
        expired: {title: 'Linkul nu mai este valabil', description: 'Deschide Setările din aplicația Vitrina ca să trimiți altul.'},
        taken: {title: 'Adresa este deja folosită', description: 'O are acum alt utilizator. Alege alta din Setările aplicației.'},
    },
    hu: {
        confirmationMail: {
            subject: 'Erősítsd meg az e-mail-címedet',
            paragraphs: ['Ezt a címet egy Vitrina-felhasználóhoz adták meg. Ha te voltál, erősítsd meg. A link 7 napig érvényes.'],
            footnote: 'Ha nem te voltál, ne erősítsd meg. Ezt a levelet figyelmen kívül hagyhatod.',
        },
        formatChangeMail: (email) => ({
            subject: 'Megváltozott az e-mail-címed',
            paragraphs: [`Mostantól ezzel a címmel jelentkezel be a Vitrinába: ${email}`],
            footnote: 'Ha nem te módosítottad, azonnal szólj a fiók tulajdonosának vagy a rendszergazdának.',
        }),
        formatForm: (email) => ({
            title: 'E-mail-cím megerősítése',
            description: `Ezzel a címmel fogsz bejelentkezni a Vitrinába: ${email}`,
        }),
        submit: 'Cím megerősítése',
        formatComplete: (email) => ({
            title: 'Megerősítetted a címedet',
            description: `Visszatérhetsz az alkalmazásba. Ezzel a címmel jelentkezel be: ${email}`,
        }),
        expired: {title: 'Ez a link már nem érvényes', description: 'A Vitrina alkalmazás Beállításaiban kérhetsz újat.'},
        taken: {title: 'Ez a cím foglalt', description: 'Már egy másik felhasználóé. Adj meg másikat az alkalmazás Beállításaiban.'},
    },
};
