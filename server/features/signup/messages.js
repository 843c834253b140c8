/** `errors` is keyed by validation reason or error code. The Romanian and Hungarian texts are model-labelled. */
export const MESSAGES = {
    en: {
        form: {title: 'Create your account', description: 'Run your screens, media and playlists from your phone.'},
        complete: {title: 'Your account is ready', description: 'Go back to the Vitrina app and sign in with your email and password.'},
        closed: {
            title: 'Sign-up is closed',
            description:
                "This server takes new users by invitation. Ask the owner of your business's account for an invitation link. For a new business, ask the server's administrator.",
        },
        submit: 'Create account',
        privacy: 'Privacy',
        support: 'Support',
        signInHint: 'Already have an account? Sign in to the Vitrina app.',
        errors: {
            password_required: 'Choose a password.',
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
            description:
                'Pe acest server intri cu invitație. Cere-i proprietarului contului firmei un link de invitație. Pentru o firmă nouă, întreabă administratorul serverului.',
        },
        submit: 'Creează contul',
        privacy: 'Confidențialitate',
        support: 'Asistență',
        signInHint: 'Ai deja un cont? Conectează-te în aplicația Vitrina.',
        errors: {
            password_required: 'Alege o parolă.',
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
            description:
                'Erre a szerverre meghívóval lehet regisztrálni. Kérj meghívólinket a cég fiókjának tulajdonosától. Új céghez a szerver rendszergazdájától kérj fiókot.',
        },
        submit: 'Fiók létrehozása',
        privacy: 'Adatvédelem',
        support: 'Segítség',
        signInHint: 'Már van fiókod? Jelentkezz be a Vitrina alkalmazásba.',
        errors: {
            password_required: 'Válassz jelszót.',
            rate_limited: 'Túl sok regisztráció érkezett erről a hálózatról. Próbáld újra egy óra múlva.',
            service_unavailable: 'Most nem sikerült létrehozni a fiókot. Próbáld újra kicsit később.',
        },
    },
};
