import {
    RESPONSE_LABEL_SIGNALS,
    COOKIE_PATTERN,
    DETAILS_LABEL_PATTERN,
    MESSAGE_SIGNALS,
    TOPIC_PATTERN,
    WEB_CONTEXT_PATTERN,
} from './overlayConsentVocabulary.js';

const serializeSignals = (signals) => JSON.stringify(signals.map((signal) => ({...signal, pattern: signal.pattern.source})));

/**
 * The source text of an expression whose value is `{normalizeText, mentionsTopic, classifyNotice}`. It needs no DOM.
 *
 * No phrase makes a consent notice. Its message must mention cookies or privacy, and the evidence for the web's sense of those words
 * (browsing, purposes, agreement, a response control) must outweigh that for a shop's content (prices, food, offers) by MIN_SCORE.
 * `classifyNotice(message, labels)` takes the text outside the controls and the controls' labels, and returns
 * `{isNotice, hasResponseControl, isOffer}`.
 */
export const CONSENT_RULE_SOURCE = String.raw`(() => {
    const MESSAGE_SIGNALS = ${serializeSignals(MESSAGE_SIGNALS)};
    const RESPONSE_LABEL_SIGNALS = ${serializeSignals(RESPONSE_LABEL_SIGNALS)};
    const DETAILS_WEIGHT = 0.5;
    const MIN_SCORE = 3;

    const normalizeText = (text) => (text || '').normalize('NFD').replace(/[\u0300-\u036f\u00ad]/g, '').replace(/\s+/g, ' ').toLowerCase().trim();
    const normalizeLabel = (label) => normalizeText(label).replace(/^[×✕✖✗╳]\W*$/, 'x').replace(/[^a-z0-9ß]+/g, ' ').trim();
    const mentionsTopic = (text) => ${TOPIC_PATTERN}.test(normalizeText(text));

    function scoreMessage(text) {
        const countMatches = (pattern) => new Set(text.match(new RegExp(pattern, 'g'))).size;

        return MESSAGE_SIGNALS.reduce((score, {pattern, weight, maxCount}) => score + weight * Math.min(countMatches(pattern), maxCount), 0);
    }

    function classifyNotice(message, labels) {
        const text = normalizeText(message);
        const hasLabel = (pattern) => labels.some((label) => normalizeLabel(label).match(pattern));
        const labelSignal = RESPONSE_LABEL_SIGNALS.find(({pattern}) => hasLabel(pattern));
        const score = scoreMessage(text) + (labelSignal ? labelSignal.weight : 0) + (hasLabel(${DETAILS_LABEL_PATTERN}) ? DETAILS_WEIGHT : 0);
        // A clinic or a spa also speaks of privacy and consent, but neither asks for a decision nor means its website.
        const isWebRequest = labelSignal && (labelSignal.isDecision || ${WEB_CONTEXT_PATTERN}.test(text));
        const hasTopic = isWebRequest ? mentionsTopic(text) : ${COOKIE_PATTERN}.test(text);

        return {isNotice: hasTopic && score >= MIN_SCORE, hasResponseControl: Boolean(labelSignal), isOffer: score < 0};
    }

    return {normalizeText, mentionsTopic, classifyNotice};
})()`;
