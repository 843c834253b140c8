import {LIMITS} from '@vitrina/contract';

const {nameLength, minPasswordLength, maxPasswordLength} = LIMITS;

/** The texts that all forms share. `errors` is keyed by validation reason or error code. Romanian and Hungarian are model-labelled. */
export const FORM_MESSAGES = {
    en: {
        labels: {name: 'Your name', email: 'Email', password: 'Password', newPassword: 'Password'},
        passwordHint: `At least ${minPasswordLength} characters.`,
        passwordRepeatHint: 'For your security, enter the password again.',
        showPassword: 'Show password',
        errors: {
            name_required: 'Enter your name.',
            name_too_long: `Use at most ${nameLength} characters.`,
            invalid_characters: 'This contains invisible characters. Type it in again.',
            email_invalid: 'Enter an email address like name@example.com.',
            email_taken: 'This email already has an account. Sign in to the app, or use another email.',
            password_required: 'Enter a password.',
            password_too_short: `Use at least ${minPasswordLength} characters.`,
            password_too_long: `Use at most ${maxPasswordLength} characters.`,
            rate_limited: 'There have been too many attempts. Try again later.',
            service_unavailable: 'This could not be done just now. Try again in a moment.',
        },
    },
    ro: {
        labels: {name: 'Numele tău', email: 'E-mail', password: 'Parolă', newPassword: 'Parolă'},
        passwordHint: `Cel puțin ${minPasswordLength} caractere.`,
        passwordRepeatHint: 'Pentru siguranța ta, introdu din nou parola.',
        showPassword: 'Arată parola',
        errors: {
            name_required: 'Introdu numele tău.',
            name_too_long: `Folosește cel mult ${nameLength} de caractere.`,
            invalid_characters: 'Textul conține caractere invizibile. Scrie-l din nou.',
            email_invalid: 'Introdu o adresă de forma nume@example.com.',
            email_taken: 'Există deja un cont cu această adresă. Conectează-te în aplicație sau folosește altă adresă.',
            password_required: 'Introdu o parolă.',
            password_too_short: `Folosește cel puțin ${minPasswordLength} caractere.`,
            password_too_long: `Folosește cel mult ${maxPasswordLength} de caractere.`,
            rate_limited: 'Au fost prea multe încercări. Încearcă din nou mai târziu.',
            service_unavailable: 'Acțiunea nu a reușit acum. Încearcă din nou în câteva momente.',
        },
    },
    hu: {
        labels: {name: 'Neved', email: 'E-mail-cím', password: 'Jelszó', newPassword: 'Jelszó'},
        passwordHint: `Legalább ${minPasswordLength} karakter.`,
        passwordRepeatHint: 'Biztonsági okból add meg újra a jelszót.',
        showPassword: 'Jelszó megjelenítése',
        errors: {
            name_required: 'Add meg a nevedet.',
            name_too_long: `Legfeljebb ${nameLength} karakter lehet.`,
            invalid_characters: 'A szöveg láthatatlan karaktereket tartalmaz. Írd be újra.',
            email_invalid: 'Adj meg egy e-mail-címet, például: nev@example.com.',
            email_taken: 'Ezzel az e-mail-címmel már van fiók. Jelentkezz be az alkalmazásba, vagy adj meg másik címet.',
            password_required: 'Adj meg egy jelszót.',
            password_too_short: `Legalább ${minPasswordLength} karakter szükséges.`,
            password_too_long: `Legfeljebb ${maxPasswordLength} karakter lehet.`,
            rate_limited: 'Túl sok próbálkozás történt. Próbáld újra később.',
            service_unavailable: 'Ez most nem sikerült. Próbáld újra kicsit később.',
        },
    },
};
