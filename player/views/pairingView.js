import {PAIRING_CODE_LENGTH, resolveLocale} from '@vitrina/contract';
import {createElement, setChildren, setPageTitle} from './elements.js';
import {MESSAGES} from './messages.js';

const view = document.getElementById('pairing');
const codeElement = document.getElementById('pairing-code');

function renderCode(pairingCode) {
    const cells = Array.from({length: PAIRING_CODE_LENGTH}, (_, index) => createElement('span', {textContent: pairingCode?.[index] ?? ''}));

    setChildren(codeElement, cells);
    codeElement.dataset.testid = pairingCode ? 'pairing-code' : 'pairing-code-pending';
}

/** `pairingCode` is null while there is no code that would pair. */
export function showPairingView({pairingCode, isUnreachable}) {
    const locale = resolveLocale(navigator.language);
    const messages = MESSAGES[locale];

    document.documentElement.lang = locale;
    document.getElementById('pairing-title').textContent = messages.pairingTitle;
    document.getElementById('pairing-message').textContent = isUnreachable ? messages.serverUnreachable : messages.pairingInstruction;
    renderCode(pairingCode);
    setPageTitle(pairingCode);
    view.hidden = false;
}

export function hidePairingView() {
    renderCode(null);
    view.hidden = true;
}

/** Shows `pairingCode` in a corner, over the content. Null hides it. `titleKey` is a key of a locale's MESSAGES. */
export function renderCornerCode(pairingCode, titleKey) {
    const element = document.getElementById('recovery-code');

    element.textContent = pairingCode;
    element.dataset.testid = pairingCode ? 'pairing-code' : '';
    document.getElementById('recovery-title').textContent = MESSAGES[resolveLocale(document.documentElement.lang)][titleKey];
    document.getElementById('recovery').hidden = !pairingCode;
}
