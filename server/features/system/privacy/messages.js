/** Update every locale when the server stores or sends a new kind of data. The Romanian and Hungarian texts are model-labelled. */
export const createMessages = ({sessionDays, alertDays, fileDays, activityMonths, playYears}) => ({
    en: {
        title: 'Privacy',
        description:
            'What Vitrina keeps on this server, and why. Whoever runs this server is responsible for that data. Vitrina has no advertising, analytics or tracking, and its pages set no cookies.',
        policyLabel: "The administrator's privacy policy",
        supportLabel: 'Support',
        deletionLabel: 'Delete your data',
        sections: [
            {
                heading: 'What is kept',
                items: [
                    'To sign you in: your name, email address, language, role and a hash of your password, never the password itself. An invitation keeps the label that its sender gave it.',
                    `For each signed-in phone: its model, when it was used and, for notifications, an installation ID and a push token. They go when you sign out, or after ${sessionDays} days without use.`,
                    `To show on your screens: your files, signs, web page addresses and playlists. An uploaded original can include where a photo or video was taken; the copies for screens do not. A deleted or replaced file stays for up to ${fileDays} days, so that you can undo that.`,
                    'For each screen: its name, settings, time zone, resolution, player state and latest screenshot. The screen itself keeps a copy of its content, to play offline.',
                    `For reports: how often each item played on each screen, with their names, for ${playYears} years. Screens' outages and small pictures of replaced files are kept as long. Nothing is recorded about the people who look at a screen.`,
                    `Who changed what, for ${activityMonths} months, with the names of deleted items and of users whom someone else removed. Alerts, until ${alertDays} days after they end.`,
                    'To limit sign-in, sign-up and pairing attempts: temporary hashes of network and email addresses.',
                ],
            },
            {
                heading: 'Who can see it',
                items: [
                    "The users of your account, as far as their role allows, and this server's administrator and hosting provider.",
                    'Anyone who has the address of a displayed file or a screenshot. These addresses are random and cannot be guessed.',
                    "Apple, when it delivers a notification to an iPhone or iPad, and the administrator's mail provider, when an email is sent. Both can name your screens.",
                    'A website that you add sees the network address of this server, and of the screens and phones that show it. It can set its own cookies there.',
                ],
            },
            {
                heading: 'On your phone',
                paragraphs: [
                    "The app keeps your session and a copy of your account's data until you sign out, and a waiting upload until it is sent or you remove it. It gets only the photos and files that you choose or take. Your face and fingerprint never reach it.",
                ],
            },
            {
                heading: 'Changing and deleting',
                paragraphs: [
                    'In Settings you can change your name, email address and password, and delete your user; what you added stays with the account. An owner can delete the whole account, with its files and reports.',
                    'Of a deleted account, only nameless hashes of sign-in tokens and user IDs remain. They tell each phone and each screen to erase its copy when it next connects.',
                    "The administrator's backups, and the logs of their network, follow the administrator's own rules. Ask them about those, or for a copy of your data.",
                ],
            },
        ],
    },
    ro: {
        title: 'Confidențialitate',
        description:
            'Ce păstrează Vitrina pe acest server și de ce. De aceste date răspunde cel care administrează serverul. Vitrina nu are reclame, analiză de trafic sau urmărire, iar paginile sale nu folosesc cookie-uri.',
        policyLabel: 'Politica de confidențialitate a administratorului',
        supportLabel: 'Asistență',
        deletionLabel: 'Șterge-ți datele',
        sections: [
            {
                heading: 'Ce se păstrează',
                items: [
                    'Pentru conectare: numele, adresa de e-mail, limba, rolul și un hash al parolei, niciodată parola însăși. O invitație păstrează eticheta dată de expeditor.',
                    `Pentru fiecare telefon conectat: modelul, când a fost folosit și, pentru notificări, un ID de instalare și un token push. Se șterg la deconectare sau după ${sessionDays} de zile fără utilizare.`,
                    `Pentru afișare pe ecrane: fișierele, afișele, adresele paginilor web și playlisturile tale. Un original încărcat poate include locul în care a fost făcută fotografia sau filmarea; copiile pentru ecrane nu îl includ. Un fișier șters sau înlocuit rămâne cel mult ${fileDays} zile, ca să poți anula acțiunea.`,
                    'Pentru fiecare ecran: numele, setările, fusul orar, rezoluția, starea playerului și ultima captură de ecran. Ecranul păstrează o copie a conținutului său, ca să ruleze și offline.',
                    `Pentru rapoarte: de câte ori a rulat fiecare element pe fiecare ecran, cu numele lor, timp de ${playYears} ani. La fel de mult se păstrează întreruperile ecranelor și miniaturile fișierelor înlocuite. Nu se înregistrează nimic despre cei care privesc un ecran.`,
                    `Cine ce a modificat, timp de ${activityMonths} luni, cu numele elementelor șterse și ale utilizatorilor eliminați de altcineva. Alertele, până la ${alertDays} de zile după ce se încheie.`,
                    'Pentru limitarea încercărilor de conectare, înregistrare și asociere: hash-uri temporare ale adreselor de rețea și de e-mail.',
                ],
            },
            {
                heading: 'Cine le poate vedea',
                items: [
                    'Utilizatorii contului tău, cât le permite rolul, precum și administratorul serverului și furnizorul său de găzduire.',
                    'Oricine are adresa unui fișier afișat sau a unei capturi de ecran. Aceste adrese sunt aleatorii și nu pot fi ghicite.',
                    'Apple, când livrează o notificare pe un iPhone sau iPad, și furnizorul de e-mail al administratorului, când se trimite un e-mail. Ambele mesaje pot conține numele ecranelor tale.',
                    'Un site pe care îl adaugi vede adresa de rețea a acestui server și a ecranelor și telefoanelor care îl afișează. Acolo poate folosi propriile cookie-uri.',
                ],
            },
            {
                heading: 'Pe telefonul tău',
                paragraphs: [
                    'Aplicația păstrează sesiunea și o copie a datelor contului până te deconectezi, iar o încărcare în așteptare până este trimisă sau o elimini. Primește doar fotografiile și fișierele pe care le alegi sau le faci. Fața și amprenta ta nu ajung niciodată la ea.',
                ],
            },
            {
                heading: 'Modificare și ștergere',
                paragraphs: [
                    'În Setări îți poți schimba numele, adresa de e-mail și parola și îți poți șterge utilizatorul; ce ai adăugat rămâne în cont. Un proprietar poate șterge întregul cont, cu fișierele și rapoartele lui.',
                    'Dintr-un cont șters rămân doar hash-uri fără nume ale tokenurilor de conectare și ale ID-urilor de utilizator. Ele anunță fiecare telefon și fiecare ecran să își șteargă copia la următoarea conectare.',
                    'Copiile de rezervă ale administratorului și jurnalele rețelei sale urmează regulile lui. Întreabă-l despre ele sau cere-i o copie a datelor tale.',
                ],
            },
        ],
    },
    hu: {
        title: 'Adatvédelem',
        description:
            'Mit tárol a Vitrina ezen a szerveren, és miért. Az adatokért a szerver üzemeltetője felel. A Vitrinában nincs hirdetés, analitika vagy követés, és az oldalai nem használnak sütiket.',
        policyLabel: 'Az üzemeltető adatvédelmi tájékoztatója',
        supportLabel: 'Segítség',
        deletionLabel: 'Az adataid törlése',
        sections: [
            {
                heading: 'Mit tárol',
                items: [
                    'A bejelentkezéshez: a nevedet, e-mail-címedet, nyelvedet, szerepkörödet és a jelszavad lenyomatát, magát a jelszót soha. A meghívó a küldője által megadott címkét őrzi.',
                    `Minden bejelentkezett telefonról: a típusát, a használat idejét, az értesítésekhez pedig egy telepítési azonosítót és egy push tokent. Ezek kijelentkezéskor vagy ${sessionDays} nap tétlenség után törlődnek.`,
                    `A megjelenítéshez: a fájljaidat, kiírásaidat, weboldalaid címét és lejátszási listáidat. A feltöltött eredeti tartalmazhatja, hol készült a fotó vagy a videó; a kijelzőknek szánt másolatok nem. A törölt vagy lecserélt fájl legfeljebb ${fileDays} napig megmarad, hogy visszavonhasd a műveletet.`,
                    'Minden kijelzőről: a nevét, beállításait, időzónáját, felbontását, a lejátszó állapotát és a legutóbbi képernyőképet. A kijelző maga is őrzi a tartalma másolatát, hogy internet nélkül is lejátszhassa.',
                    `A jelentésekhez: melyik elem hányszor ment az egyes kijelzőkön, a nevükkel együtt, ${playYears} évig. Ugyanennyi ideig maradnak meg a kijelzők kimaradásai és a lecserélt fájlok bélyegképei. A kijelzőt néző emberekről semmit sem rögzít.`,
                    `Ki mit módosított, ${activityMonths} hónapig, a törölt elemek és a mások által eltávolított felhasználók nevével együtt. A riasztásokat a lezárulásuk után ${alertDays} napig.`,
                    'A bejelentkezési, regisztrációs és párosítási kísérletek korlátozásához: hálózati és e-mail-címek ideiglenes lenyomatát.',
                ],
            },
            {
                heading: 'Ki láthatja',
                items: [
                    'A fiókod felhasználói, amennyire a szerepkörük engedi, valamint a szerver üzemeltetője és tárhelyszolgáltatója.',
                    'Bárki, aki ismeri egy megjelenített fájl vagy képernyőkép címét. Ezek a címek véletlenszerűek, nem lehet kitalálni őket.',
                    'Az Apple, amikor értesítést kézbesít iPhone-ra vagy iPadre, és az üzemeltető levelezési szolgáltatója, amikor e-mail megy ki. Mindkettőben szerepelhet a kijelzőid neve.',
                    'Az általad hozzáadott webhely látja ennek a szervernek, valamint az őt megjelenítő kijelzőknek és telefonoknak a hálózati címét. Ott saját sütiket is használhat.',
                ],
            },
            {
                heading: 'A telefonodon',
                paragraphs: [
                    'Az alkalmazás kijelentkezésig őrzi a munkamenetedet és a fiók adatainak másolatát, a várakozó feltöltést pedig addig, amíg el nem küldi, vagy el nem távolítod. Csak azokat a fotókat és fájlokat kapja meg, amelyeket kiválasztasz vagy elkészítesz. Az arcod és az ujjlenyomatod soha nem jut el hozzá.',
                ],
            },
            {
                heading: 'Módosítás és törlés',
                paragraphs: [
                    'A Beállításokban módosíthatod a nevedet, e-mail-címedet és jelszavadat, és törölheted a felhasználódat; amit hozzáadtál, a fiókban marad. A tulajdonos az egész fiókot törölheti, a fájlokkal és a jelentésekkel együtt.',
                    'A törölt fiókból csak a bejelentkezési tokenek és a felhasználói azonosítók névtelen lenyomata marad meg. Ebből tudja meg minden telefon és minden kijelző a következő csatlakozáskor, hogy törölnie kell a másolatát.',
                    'Az üzemeltető biztonsági mentéseire és hálózati naplóira az ő szabályai érvényesek. Ezekről tőle érdeklődhetsz, és tőle kérhetsz másolatot az adataidról.',
                ],
            },
        ],
    },
});
