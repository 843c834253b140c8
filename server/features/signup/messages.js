import {LIMITS} from '@vitrina/contract';

const {nameLength, minPasswordLength, maxPasswordLength} = LIMITS;

/** `errors` is keyed by validation reason or error code. The Romanian and Hungarian texts are model-labelled. */
export const MESSAGES = {
    en: {
        form: {title: 'Create your account', description: 'Run your screens, media and playlists from your phone.'},
        complete: {title: 'Your account is ready', description: 'Go back to the Vitrina app and sign in with your email and password.'},
        closed: {title: 'Sign-up is closed', description: 'Ask your administrator for an account, then sign in to the Vitrina app.'},
        labels: {displayName: 'Your name', email: 'Email', password: 'Password'},
        passwordHint: `At least ${minPasswordLength} characters.`,
        passwordRepeatHint: 'For your security, enter the password again.',
        submit: 'Create account',
        signInHint: 'Already have an account? Sign in to the Vitrina app.',
        errors: {
            name_required: 'Enter your name.',
            name_too_long: `Use at most ${nameLength} characters.`,
            invalid_characters: 'This contains invisible characters. Type it in again.',
            email_invalid: 'Enter an email address like name@example.com.',
            email_taken: 'This email already has an account. Sign in to the app, or use another email.',
            password_required: 'Choose a password.',
            password_too_short: `Use at least ${minPasswordLength} characters.`,
            password_too_long: `Use at most ${maxPasswordLength} characters.`,
            rate_limited: 'There have been too many sign-ups from this network. Try again in an hour.',
            service_unavailable: 'Your account could not be created just now. Try again in a moment.',
        },
    },
    ro: {
        form: {title: 'Creează-ți contul', description: 'Administrează ecranele, fișierele și playlisturile de pe telefon.'},
        complete: {
            title: 'Contul tău este gata',
            description: 'Revino în aplicația Vitrina și conectează-te cu adresa de e-mail și parola.',
        },
        closed: {
            title: 'Înregistrările sunt închise',
            description: 'Cere-i administratorului un cont, apoi conectează-te în aplicația Vitrina.',
        },
        labels: {displayName: 'Numele tău', email: 'E-mail', password: 'Parolă'},
        passwordHint: `Cel puțin ${minPasswordLength} caractere.`,
        passwordRepeatHint: 'Pentru siguranța ta, introdu din nou parola.',
        submit: 'Creează contul',
        signInHint: 'Ai deja un cont? Conectează-te în aplicația Vitrina.',
        errors: {
            name_required: 'Introdu numele tău.',
            name_too_long: `Folosește cel mult ${nameLength} de caractere.`,
            invalid_characters: 'Textul conține caractere invizibile. Scrie-l din nou.',
            email_invalid: 'Introdu o adresă de forma nume@example.com.',
            email_taken: 'Există deja un cont cu această adresă. Conectează-te în aplicație sau folosește altă adresă.',
            password_required: 'Alege o parolă.',
            password_too_short: `Folosește cel puțin ${minPasswordLength} caractere.`,
            password_too_long: `Folosește cel mult ${maxPasswordLength} de caractere.`,
            rate_limited: 'Au fost prea multe înregistrări din această rețea. Încearcă din nou peste o oră.',
            service_unavailable: 'Contul nu a putut fi creat acum. Încearcă din nou în câteva momente.',
        },
    },
    hu: {
        form: {title: 'Hozd létre a fiókodat', description: 'Kezeld a kijelzőidet, fájljaidat és lejátszási listáidat a telefonodról.'},
        complete: {
            title: 'Elkészült a fiókod',
            description: 'Térj vissza a Vitrina alkalmazásba, és jelentkezz be az e-mail-címeddel és a jelszavaddal.',
        },
        closed: {
            title: 'A regisztráció nem érhető el',
            description: 'Kérj fiókot a rendszergazdától, majd jelentkezz be a Vitrina alkalmazásba.',
        },
        labels: {displayName: 'Neved', email: 'E-mail-cím', password: 'Jelszó'},
        passwordHint: `Legalább ${minPasswordLength} karakter.`,
        passwordRepeatHint: 'Biztonsági okból add meg újra a jelszót.',
        submit: 'Fiók létrehozása',
        signInHint: 'Már van fiókod? Jelentkezz be a Vitrina alkalmazásba.',
        errors: {
            name_required: 'Add meg a nevedet.',
            name_too_long: `Legfeljebb ${nameLength} karakter lehet.`,
            invalid_characters: 'A szöveg láthatatlan karaktereket tartalmaz. Írd be újra.',
            email_invalid: 'Adj meg egy e-mail-címet, például: nev@example.com.',
            email_taken: 'Ezzel az e-mail-címmel már van fiók. Jelentkezz be az alkalmazásba, vagy adj meg másik címet.',
            password_required: 'Válassz jelszót.',
            password_too_short: `Legalább ${minPasswordLength} karakter szükséges.`,
            password_too_long: `Legfeljebb ${maxPasswordLength} karakter lehet.`,
            rate_limited: 'Túl sok regisztráció érkezett erről a hálózatról. Próbáld újra egy óra múlva.',
            service_unavailable: 'Most nem sikerült létrehozni a fiókot. Próbáld újra kicsit később.',
        },
    },
};
