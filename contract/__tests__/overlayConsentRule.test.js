import {runInNewContext} from 'node:vm';
import {CONSENT_RULE_SOURCE} from '../overlayConsentRule.js';
import {CONTENT, NOTICES} from './consentSamples.js';

const LABEL_PATTERN = /\[(.*?)\]/gs;

const {classifyNotice} = runInNewContext(CONSENT_RULE_SOURCE);

function isNotice(sample) {
    const labels = Array.from(sample.matchAll(LABEL_PATTERN), ([, label]) => label);

    return classifyNotice(sample.replace(LABEL_PATTERN, ''), labels).isNotice;
}

/** A sample as styles and editors alter it. */
function listTextVariants(sample) {
    return [sample, sample.toUpperCase(), sample.normalize('NFD'), sample.replaceAll(' ', '\u00a0'), sample.replaceAll(' ', '\n    ')];
}

test.each(Object.keys(NOTICES))('recognizes the consent notices in %s', (language) => {
    expect(NOTICES[language].flatMap(listTextVariants).filter((sample) => !isNotice(sample))).toEqual([]);
});

test.each(Object.keys(CONTENT))('takes no content in %s for a notice', (language) => {
    expect(CONTENT[language].flatMap(listTextVariants).filter(isNotice)).toEqual([]);
});
