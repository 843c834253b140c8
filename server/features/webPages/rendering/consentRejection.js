/* eslint-env browser */
import fs from 'node:fs/promises';
import {createRequire} from 'node:module';

/** Runs in each frame, before the page's own scripts. */
function startAutoconsent({default: AutoConsent, filterCompactRules}, {classifyButtonTextRegex}, rules) {
    const consent = new AutoConsent(async () => {});

    // On a banner without a reject button, some opt-out rules press the button that it has. Only rejections reach the page.
    function cancelUnlessRejection(event) {
        const [control] = event.composedPath();
        const label = control.textContent?.trim() || control.value || control.ariaLabel;

        if (consent.state.lifecycle === 'runningOptOut' && classifyButtonTextRegex(label) !== 'reject') {
            event.preventDefault();
            event.stopImmediatePropagation();
        }
    }

    window.addEventListener('click', cancelUnlessRejection, {capture: true});
    consent.initialize(
        {autoAction: 'optOut', heuristicMode: 'reject', isMainWorld: true, enablePrehide: false},
        {compact: filterCompactRules(rules, {url: location.href, mainFrame: window.top === window})},
    );
}

const require = createRequire(import.meta.url);

/** Resolves to an expression whose value is the exports of a self-contained CommonJS bundle. */
async function readModuleExpression(bundlePath) {
    return `((module) => {${await fs.readFile(bundlePath, 'utf8')}\nreturn module.exports;})({})`;
}

/** An init script that answers the consent dialogs that autoconsent knows with a rejection. */
export const CONSENT_REJECTION_SCRIPT = `(${startAutoconsent})(
    ${await readModuleExpression(require.resolve('@duckduckgo/autoconsent'))},
    ${await readModuleExpression(require.resolve('@duckduckgo/autoconsent/heuristics'))},
    ${await fs.readFile(require.resolve('@duckduckgo/autoconsent/rules/compact-rules.json'), 'utf8')}
);`;
