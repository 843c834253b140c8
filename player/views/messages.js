export const MESSAGES = {
    en: {
        pairingTitle: 'Pair this screen',
        pairingInstruction: 'In the Vitrina app, tap “Pair screen” and enter this code.',
        serverUnreachable: 'Waiting for a connection.\nThe code will appear by itself.',
        recoveryTitle: 'Pair this screen again',
    },
    ro: {
        pairingTitle: 'Asociază acest ecran',
        pairingInstruction: 'În aplicația Vitrina, atinge „Asociază ecran” și introdu acest cod.',
        serverUnreachable: 'Se așteaptă conexiunea.\nCodul va apărea automat.',
        recoveryTitle: 'Asociază din nou ecranul',
    },
    hu: {
        pairingTitle: 'Párosítsd ezt a kijelzőt',
        pairingInstruction: 'A Vitrina alkalmazásban koppints a „Párosítás” gombra, és írd be ezt a kódot.',
        serverUnreachable: 'Várakozás a kapcsolatra.\nA kód magától megjelenik.',
        recoveryTitle: 'Párosítsd újra a kijelzőt',
    },
};
