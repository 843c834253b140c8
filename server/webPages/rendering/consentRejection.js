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

function readPackageExport(specifier) {
    return fs.readFile(createRequire(import.meta.url).resolve(specifier), 'utf8');
}

/** Resolves to an expression whose value is the exports of a self-contained CommonJS bundle. */
async function readModuleExpression(specifier) {
    return `((module) => {${await readPackageExport(specifier)}\nreturn module.exports;})({})`;
}

/** An init script that answers the consent dialogs that autoconsent knows with a rejection. */
export const CONSENT_REJECTION_SCRIPT = `(${startAutoconsent})(
    ${await readModuleExpression('@duckduckgo/autoconsent')},
    ${await readModuleExpression('@duckduckgo/autoconsent/heuristics')},
    ${await readPackageExport('@duckduckgo/autoconsent/rules/compact-rules.json')}
);`;
