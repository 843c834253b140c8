// The evidence that overlayConsentRule.js weighs. Patterns match lower-case text without accents.
// Each list has one line per language: English, Romanian, Hungarian, French, German and Spanish. A shared stem appears once.

const joinSources = (patterns) => patterns.map(({source}) => source).join('|');
const matchWordStarts = (...patterns) => new RegExp(`\\b(?:${joinSources(patterns)})`);

/** Also a biscuit, and in Hungarian any cake. */
export const COOKIE_PATTERN = /cookie|\bsuti|\btraceurs|\btemoins/;

/** What a consent notice is about. Ordinary content has these words too. */
export const TOPIC_PATTERN = new RegExp(
    joinSources([
        COOKIE_PATTERN,
        /gdpr|consent|privacy|(personal|your) (data|information)|tracking technolog|informa[ct]i[^.!?]{0,40}(device|dispo[sz]itiv|eszkoz|appareil|gerat)/,
        /consimtamant|confidentialit|\bdate(le|lor)?( [\w.]+){0,3} personal/,
        /adat\w* ?vedel|adatkezel|szemelyes adat/,
        /rgpd|vie privee|vos donnees|donnees personnelles/,
        /dsgvo|datenschutz|privatsphare|einwilligung|(personenbezogene|ihre)\w* daten/,
        /privacidad|datos personales|[st]us datos/,
    ]),
);

const USE_PATTERN = matchWordStarts(
    /us(e[sd]?|ing)\b|(we|to|and|may) (store|place|set)\b|stor(es|ed|ing)\b|sets\b|place[sd]\b|rel(y|ies) on|collects?\b|process/,
    /folos|utili[sz]|sto(ch?|ck)[ae]|plas(am|eaza)|prelucr|nevoie de/,
    /hasznal|alkalmaz|tarol|helyez/,
    /depos|recours|collect[eo]/,
    /verwend|(be)?nutz|speicher|setz|einsatz|verarbeit/,
    /us(a|an|amos|o)\b|almacen|emplea|guarda/,
);

const WEBSITE_PATTERN = matchWordStarts(
    /(web ?)?sites?\b|web\b|pages?\b|portal/,
    /(web)?siteu|pagin[ai]/,
    /(web)?oldal|honlap|webhely|weblap|webaruhaz/,
    /internet/,
    /(web)?seite/,
    /sitio/,
);

/** Tells a website's request about privacy from that of a clinic or a spa. */
export const WEB_CONTEXT_PATTERN = new RegExp(
    joinSources([WEBSITE_PATTERN, /brows|track|navig|naveg|bongesz|parte?n[ae]|socios|device|dispo[sz]itiv|eszkoz|appareil|gerat/]),
);

// What follows "uses cookies" in a notice: the end of the clause, a purpose, the site, or other technology.
const STATEMENT_END = joinSources([
    / ?(?:[^\w ,&-]|$)| -|,? (?:to|for|so|in order|on|which|that|but|because|as|(?:and|or) (?:similar|other))\b/,
    /,? (?:pentru|ca|spre|pe|in scop\w*|proprii|si (?:alte|tehnologii))\b/,
    /,? (?:pour|afin|sur|de mesure|et (?:d.)?autres)\b/,
    /,? (?:um|damit|fur|zur?|auf|ein|und (?:ahnliche|andere))\b/,
    /,? (?:para|con (?:el )?fin\w*|propias|y (?:otras|tecnologias))\b/,
]);

// Cookies are the verb's whole object: "uses cookies", but not "uses real cookies", "uses cookie dough" or "uses cookies and caramel".
const USES_COOKIES = `(?:${USE_PATTERN.source})\\w* (?:(?:of|des?|les|las|wir|von|module|fisiere|i) )?cookie(?:s|-?uri\\w*)?`;
const STATEMENT_PATTERN = new RegExp(
    [
        `${USES_COOKIES}(?=${STATEMENT_END})`,
        `${WEBSITE_PATTERN.source}\\S* (?:nostru )?${USES_COOKIES}`,
        '(?:suti|cookie)-?(?:ket|kat|k)\\W+(?:is )?(?:hasznal|alkalmaz)',
    ].join('|'),
);

// A notice speaks of the page that shows it, whereas an offer points to "our website".
const SELF_REFERENCE_PATTERN = new RegExp(
    `\\b(?:this|acest(?:ui)?|aceasta|ez(?:en|t)? az?|ce|cette|diese[rs]?|est[ae]) ${WEBSITE_PATTERN.source}`,
);

// Words that have no place on a menu.
const TECHNOLOGY_PATTERN = matchWordStarts(
    /brows(er|ing)|(to|you) browse|computer|device|analy[stz]|anali(za|ti)|traff?ic|third.part|track(ing|ers)|advertis|ads\b|marketing|statis[tz]|tech?nolog/,
    /navig|dispo[sz]itiv|calculator|tert[ei]|publici[td]|reclame|tehnolog/,
    /bongesz|szamitogep|eszkoz|elemz|forgal[mo]|latogatottsag|harmadik fel|hirdetes/,
    /ordinateur|appareil|audience|tiers\b/,
    /(end)?gerat|drittanbieter|werbung|reichweite|zugriff|surf/,
    /naveg|ordenador|terceros|estadistic|anuncios/,
);

const PURPOSE_PATTERN = matchWordStarts(
    /experien|improv|enhanc|optim[ai]|remember|helps? us|your (visit|choices|basket|cart)|so (that )?you can|preferen|necess|essen[tz]i|func[ct]ion|works?\b|running|servic(es|ii|ios)|notice|settings|policy|content/,
    /imbunatat|retine|ne ajuta|necesar|esen[ct]ial|setari|politic|continut/,
    /(felhasznaloi )?elmeny|javit|megjegyez|szukseges|mukod|szolgaltatas|beallitas|szabalyzat|tajekoztato|tartalom/,
    /amelior|votre visite|memoris|nous aident|fonctionn|parametr|politique|contenu/,
    /\w*(erlebnis|erfahrung|einstellung|richtlinie|erklarung)|verbesser|helfen uns|notwendig|erforderlich|funktion|dienste|inhalte/,
    /mejorar|recordar|nos ayudan|configura|contenido/,
);

// The visitor agrees. "We accept" is how a shop lists its means of payment.
const AGREEMENT_PATTERN = matchWordStarts(
    /agree|consent|continu[aei]|by staying|you (\w+ )?(accept|allow)|assume|opt.out|disable/,
    /de acord|acordul|accepti\b|acceptati|acceptarea|consimt|dezactiv/,
    /elfogad(ja|od)\b|hozzajarul|beleegyez|tudomasul|letilt/,
    /acceptez|poursuiv|accord\b|desactiv/,
    /zustimm|stimm(en sie|st du)|einverstanden|einwillig|deaktivier/,
    /aceptas?\b|aceptacion|de acuerdo/,
);

// A menu may omit the currency, as in "12.50" and "1200,-". "25.05.2018" is a date.
const PRICE_PATTERN = /\d ?(?:(?:lei|ron|ft|huf|forint|eur|euros?|chf|usd)\b|[€$£%]|,-)|[€$£] ?\d|(?:^| )\d+[.,]\d\d(?!\.?\d)/;

const FOOD_PATTERN = matchWordStarts(
    /bak(e|ing)|oven|fresh|homemade|butter|dough|flour|sugar|cream|milk|(milk)?shake|cho[ck]ol|vanil|oats?\b|oatmeal|\w*cakes?\b|coffee|tea\b|recipe|flavou?r|ingredien|gluten|vegan|all?erg|nuts\b|dess?ert|crumb|crust|tast[ey]|salt(ed)?\b|oils?\b/,
    /copt|coapte|coacem|cuptor|proasp|unt\b|aluat|faina|zahar|crema|lapte|inghetat|ciocolat|ovaz|prajitur|tort|cafea|retet|gust|sare\b/,
    /sut(unk|ott|juk|o\b|emeny)|friss(en)?\b|hazi\b|vaj(at|jal|as)?\b|liszt|cuk(or|r)|tej|fagyi|csok[io]|kave|recept|finom|desszert|alapanyag|huto/,
    /patiss|boulang|frais\b|maison|beurre|farine|sucre|creme|lait\b|glace|gateau|recette|gourmand|noisette/,
    /back(en|erei|stube)|geback|frisch|hausgemacht|teig|mehl|zucker|sahne|milch|schoko|\w*kuchen|kaffee|rezept|lecker|zutaten/,
    /horn[eo]|caser[ao]|mantequilla|harina|azucar|leche|helado|tarta|receta|batido|sabor/,
);

const COMMERCE_PATTERN = matchWordStarts(
    /(pre-?)?order(?! to)|free cookie|happy hour|buy\b|delivery|discount|sale\b|box(es)?\b|dozen|gift|voucher|today|daily|(mon|tues|wednes|thurs|fri|satur|sun)day|weekend/,
    /comand|comenzi|cumpara\b|livra[rm]|reducer|cuti[ei]|cadou|tichet|azi\b|astazi|zilnic|zilei/,
    /(meg|elo)?rendel(?!kez|et)|elfogy|kiszallit|kedvezmeny|akcio|doboz|ajandek|utalvany|napi\b/,
    /command|achetez|livraison|boite|cadeau|aujourd|du jour/,
    /bestell|kaufen|lieferung|rabatt|geschenk|gutschein|heute|taglich/,
    /pid[ae]\b|pedido|envio|descuento|caja|regalo|hoy\b|del dia/,
);

// Words that can accompany a response in a control's label.
const LABEL_FILLER = joinSources([
    /i|yes|no|thanks|all|and|the|only|this|that|s|use|cookies?|selected|selection|optional|additional|recommended|settings|continue|close|proceed|without|strictly|message|notice|banner/,
    /da|nu|sunt|am|de|tot|toate|si|doar|numai|cele|uri(le)?|continua|inchide/,
    /igen|nem|az?|mind(et|ent?)?|osszes(et)?|csak|es|suti\w*/,
    /oui|j|je|ai|d|tout|tous|les|et|uniquement|continuer|fermer|sans/,
    /ja|ich|alles?|nur|und|zu|hinweis|weiter/,
    /estoy|tod[ao]s?|las|solo|y|continuar|cerrar/,
]);

/** Matches a label that is a response as a whole, so "We accept meal vouchers" is none. Single spaces separate the label's words. */
function matchWholeLabel(...patterns) {
    const responseSource = joinSources(patterns);

    return new RegExp(`^(?:(?:${LABEL_FILLER}) )*(?:${responseSource})(?: (?:${LABEL_FILLER}|${responseSource}))*$`);
}

const DECISION_PATTERN = matchWholeLabel(
    /accept|(dis)?agree|allow|consent|reject|decline|deny|refuse|necessary|essentials?/,
    /accepta(ti|re)?|acord|permite?|refuza?|respinge?|necesare|esentiale/,
    /(elfogad|elutasit)(o[mk]|asa?)?|hozzajarulok|engedelyez(em|ese?)?|szukseges\w*/,
    /accepter?|accord|autoriser|refuser|necessaires|essentiels/,
    /akzeptieren?|annehmen|zustimmen|stimme|einverstanden|erlauben|zulassen|ablehnen|notwendige|essenzielle/,
    /acept(ar|o)|acuerdo|permitir|rechazar|necesarias|accett[ao]/,
);

const ACKNOWLEDGEMENT_PATTERN = matchWholeLabel(
    /(\w+ )?ok(ay|e)?( \w+){0,2}|got it|underst(and|ood)|fine( by me)?|sure|sounds good|yes|no/,
    /intele[sg]|in regula|da|nu/,
    /rendben|ertem|megertettem|tudomasul vettem|igen|nem( kerek)?/,
    /compris|oui|non( merci)?/,
    /verstanden|klar|in ordnung|ja|nein( danke)?/,
    /entendido|entiendo|vale|si/,
);

const DISMISSAL_PATTERN = matchWholeLabel(
    /x|close|dismiss|hide|continue/,
    /inchide(ti|re)?|ascunde|continua/,
    /bezar(asa?|om)?|elrejt(es)?|tovabb/,
    /fermer|masquer|continuer/,
    /schlie(ss|ß)en|ausblenden|weiter/,
    /cerrar|ocultar|continuar/,
);

// A link to a privacy or cookie policy is absent, because any footer has one.
export const DETAILS_LABEL_PATTERN = matchWholeLabel(
    /(learn|read|find out) more|more info(rmation)?|details|settings|manage|preferences|options|customi[sz]e/,
    /(afla )?mai mult(e( informatii)?)?|detalii|setari|preferinte/,
    /tovabbi informaciok?|tudj meg tobbet|reszletek|bovebben|beallitasok/,
    /en savoir plus|parametr(es|er)|personnaliser/,
    /mehr erfahren|weitere informationen|einstellungen/,
    /mas informacion|(leer|saber) mas|configurar|ajustes/,
);

/** Each distinct match in the message adds `weight`, up to `maxCount` times. */
export const MESSAGE_SIGNALS = [
    {pattern: USE_PATTERN, weight: 1, maxCount: 1},
    {pattern: STATEMENT_PATTERN, weight: 2, maxCount: 1},
    {pattern: WEBSITE_PATTERN, weight: 1, maxCount: 1},
    {pattern: SELF_REFERENCE_PATTERN, weight: 1, maxCount: 1},
    {pattern: TECHNOLOGY_PATTERN, weight: 2, maxCount: 3},
    {pattern: PURPOSE_PATTERN, weight: 1.5, maxCount: 3},
    {pattern: AGREEMENT_PATTERN, weight: 1.5, maxCount: 2},
    {pattern: PRICE_PATTERN, weight: -3, maxCount: 2},
    {pattern: FOOD_PATTERN, weight: -2, maxCount: 2},
    {pattern: COMMERCE_PATTERN, weight: -1.5, maxCount: 2},
];

/** The first of these that a control's label matches adds its `weight`. */
export const RESPONSE_LABEL_SIGNALS = [
    {pattern: DECISION_PATTERN, weight: 3, isDecision: true},
    {pattern: ACKNOWLEDGEMENT_PATTERN, weight: 1.5},
    {pattern: DISMISSAL_PATTERN, weight: 0.5},
];
