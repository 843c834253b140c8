import {createSerialTask} from '../serialTask.js';

// Anyone who passes the TV can read the code and pair it.
const REVEAL_DURATION_MS = 120_000;

/**
 * The pairing code of a player that goes on playing under a token that the server does not know. It is requested and shown only within
 * REVEAL_DURATION_MS of a call of `reveal`.
 *
 * @param {object} options
 * @param {() => Promise<string>} options.requestCode Also extends the validity of the current code.
 * @param {(pairingCode: ?string) => void} options.onChange
 */
export function createRecoveryCode({requestCode, onChange}) {
    let pairingCode = null;
    let isTokenUnknown = false;
    let isRevealed = false;
    let revealTimer;

    function setCode(candidateCode) {
        const nextCode = isTokenUnknown && isRevealed ? candidateCode : null;

        if (nextCode !== pairingCode) {
            pairingCode = nextCode;
            onChange(pairingCode);
        }
    }

    const refreshCode = createSerialTask(async () => isTokenUnknown && isRevealed && setCode(await requestCode().catch(() => null)));

    function concealCode() {
        isRevealed = false;
        setCode(null);
    }

    return {
        revealCode() {
            isRevealed = true;
            clearTimeout(revealTimer);
            revealTimer = setTimeout(concealCode, REVEAL_DURATION_MS);
            refreshCode();
        },

        setTokenUnknown(isUnknown) {
            isTokenUnknown = isUnknown;
            setCode(pairingCode);
            refreshCode();
        },
    };
}
