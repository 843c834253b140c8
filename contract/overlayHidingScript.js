import {CONSENT_RULE_SOURCE} from './overlayConsentRule.js';
import {AD_SELECTOR, NEWSLETTER_PATTERN} from './overlayPatterns.js';

/**
 * JavaScript that hides a page's consent dialogs, newsletter pop-ups and ad slots, now and whenever the page changes. It clicks nothing.
 * The server's renderer and the app's preview both inject it, any number of times. It is source text because Hermes keeps no function's
 * source. Its value is true in a document that is only a consent request; the renderer then sets `data-consent-frame` on that frame.
 */
export const OVERLAY_HIDING_SCRIPT = String.raw`(() => {
    const {normalizeText, mentionsTopic, classifyNotice} = ${CONSENT_RULE_SOURCE};
    const NEWSLETTER_PATTERN = ${NEWSLETTER_PATTERN};
    const NAME_PATTERN = /cookie|consent|gdpr|suti/i;
    const CONTROL_SELECTOR = 'button, a, [role=button], [onclick], [class*=btn], [class*=button], input[type=button], input[type=submit]';
    const DIALOG_SELECTOR = 'dialog, [role=dialog], [role=alertdialog], [aria-modal=true]';
    const AD_SELECTOR = ${JSON.stringify(AD_SELECTOR)};
    const MAX_BANNER_LENGTH = 1500;
    const MAX_TEXT_BLOCK_LENGTH = 600;
    const MAX_LABEL_LENGTH = 50;
    const THROTTLE_INTERVAL_MS = 250;
    const STATE_KEY = Symbol.for('vitrina.overlayHiding');

    const setStyle = (element, name, value) => element.style.setProperty(name, value, 'important');
    const hideElement = (element) => setStyle(element, 'display', 'none');
    const isRendered = (element) => element.getClientRects().length > 0;
    const hasText = (element) => Boolean(element.innerText && element.innerText.trim());

    function listElements(root) {
        return [...root.querySelectorAll('*')].flatMap((element) => (element.shadowRoot ? [element, ...listElements(element.shadowRoot)] : element));
    }

    function hasContent(element) {
        return hasText(element) || [element, ...listElements(element)].some((node) => node.matches('img, video, canvas, iframe') && isRendered(node));
    }

    function coversViewport(element) {
        const {width, height} = element.getBoundingClientRect();

        return width >= innerWidth * 0.9 && height >= innerHeight * 0.9;
    }

    function isOverlay(element) {
        const {position, zIndex} = getComputedStyle(element);

        return position === 'fixed' || position === 'sticky' || (position === 'absolute' && zIndex > 0) || element.matches(DIALOG_SELECTOR);
    }

    function readLabel(control) {
        return ((control.innerText || '').trim() || control.getAttribute('value') || control.getAttribute('aria-label') || control.title || '');
    }

    // A link that continues or starts a sentence, as in "you agree to our <a>cookie policy</a>".
    function isInlineLink(control) {
        const readText = (node) => (node && node.nodeType === Node.TEXT_NODE ? node.data : '');

        return control.matches('a') && (/\p{L}\s*$/u.test(readText(control.previousSibling)) || /^\s*\p{Ll}/u.test(readText(control.nextSibling)));
    }

    function readMessage(node, excludedElements) {
        if (node.nodeType !== Node.ELEMENT_NODE) {
            return node.nodeType === Node.TEXT_NODE && getComputedStyle(node.parentElement).visibility === 'visible' ? node.data : '';
        }

        const isExcluded = excludedElements.includes(node) || !(isRendered(node) || getComputedStyle(node).display === 'contents');

        return isExcluded ? '' : [...node.childNodes].map((child) => readMessage(child, excludedElements)).join(' ');
    }

    // Labels are no part of the message. So neither a row of links nor a dialog's floating row of buttons is a notice by itself.
    function classifyElement(element) {
        if (!mentionsTopic(element.innerText)) {
            return {isNotice: false, hasResponseControl: false};
        }

        const controls = [...element.querySelectorAll(CONTROL_SELECTOR)].filter((control) => isRendered(control) && readLabel(control).length <= MAX_LABEL_LENGTH);
        const standaloneControls = controls.filter((control) => !isInlineLink(control) && !control.querySelector('a, button, input'));

        return classifyNotice(readMessage(element, standaloneControls), controls.map(readLabel));
    }

    function isConsentRequest(element) {
        if (normalizeText(element.innerText).length > MAX_BANNER_LENGTH || element.querySelector('main, nav')) {
            return false;
        }

        const {isNotice, hasResponseControl} = classifyElement(element);

        return isNotice && hasResponseControl;
    }

    function hasContentOutside(element) {
        const parent = element.parentElement;
        const isOtherContent = (sibling) => sibling !== element && isRendered(sibling) && (sibling.offsetHeight > 0 || hasContent(sibling));

        return element !== document.body && (!parent || [...parent.children].some(isOtherContent) || hasContentOutside(parent));
    }

    // Some sites put the whole page in one fixed element.
    function isPageContainer(element) {
        const isOpaqueLayer = coversViewport(element) && !isTranslucent(getComputedStyle(element));

        return isOpaqueLayer && (element.querySelector('main, nav') !== null || !hasContentOutside(element));
    }

    function isConsentFrame(element) {
        const isNamed = element.matches('iframe') && /consent|\bcookie|gdpr/i.test(element.title + ' ' + element.src.split('?')[0]);

        return isNamed || element.hasAttribute('data-consent-frame');
    }

    // A short strip of text that is outside the page's main content.
    function isTextBlock(element) {
        return (
            element.offsetHeight < innerHeight / 2 && element.textContent.length <= MAX_TEXT_BLOCK_LENGTH &&
            !element.closest('main, article') && !element.querySelector('h1, img, video, iframe, table, li')
        );
    }

    function isConsentBanner(element) {
        const isNamed = NAME_PATTERN.test(element.id + ' ' + element.className);

        // A name alone proves nothing: a bakery has a section "cookies" too.
        if (!isOverlay(element)) {
            return (isNamed || isTextBlock(element)) && isConsentRequest(element) && !isPageContainer(element);
        }

        const text = normalizeText(element.innerText);

        if (!isNamed && !element.matches(DIALOG_SELECTOR) && (text.length > MAX_BANNER_LENGTH || isPageContainer(element))) {
            return false;
        }

        if (text === '') {
            return [element, ...element.querySelectorAll('iframe')].some(isConsentFrame);
        }

        return classifyElement(element).isNotice;
    }

    function isNewsletterPopup(element) {
        if (getComputedStyle(element).position !== 'fixed' || !element.querySelector('input[type=email], input[name*=mail i]')) {
            return false;
        }

        const {left, right, top, bottom} = element.getBoundingClientRect();
        const coversCenter = left < innerWidth / 2 && right > innerWidth / 2 && top < innerHeight * 0.6 && bottom > innerHeight * 0.4;
        const text = normalizeText(element.innerText);

        return coversCenter && text.length <= MAX_TEXT_BLOCK_LENGTH && NEWSLETTER_PATTERN.test(text) && !isPageContainer(element);
    }

    function isTranslucent({backgroundColor, opacity, backdropFilter}) {
        return /[,/] 0\.\d+\)$/.test(backgroundColor) || (opacity > 0 && opacity < 1) || /\(/.test(backdropFilter);
    }

    function isBackdrop(element) {
        const style = getComputedStyle(element);
        const isPageLayer = style.position === 'fixed' || (style.position === 'absolute' && element.parentElement === document.body);

        return (
            isPageLayer && isTranslucent(style) && coversViewport(element) && !hasContent(element) &&
            (style.zIndex > 0 || document.elementFromPoint(innerWidth / 2, innerHeight / 2) === element)
        );
    }

    // A bar can hold an offer beside its notice. In a notice that asks for an answer, a price is that of a subscription without ads.
    function listNoticeParts(banner) {
        const parts = [...banner.querySelectorAll('*')].filter((part) => classifyElement(part).isNotice);
        const innermostParts = parts.filter((part) => !parts.some((other) => other !== part && part.contains(other)));
        const hasOffer = parts.length > 0 && classifyNotice(readMessage(banner, innermostParts), []).isOffer;

        return hasOffer && !classifyElement(banner).hasResponseControl ? innermostParts : [banner];
    }

    function hideBanner(banner) {
        hideElement(banner);

        for (let parent = banner.parentElement; parent && parent !== document.body && !hasContent(parent); parent = parent.parentElement) {
            if (isOverlay(parent) || (parent.childElementCount === 1 && isTextBlock(parent))) {
                hideElement(parent);
            }
        }
    }

    // Reverts the dimming, the blur and the scroll lock that accompany a dialog.
    function restorePage(elements) {
        const {documentElement, body} = document;

        elements.filter(isBackdrop).forEach(hideElement);

        for (const element of [body, ...elements]) {
            const {filter, opacity} = getComputedStyle(element);

            if (/blur|brightness|grayscale/.test(filter) && hasText(element)) {
                setStyle(element, 'filter', 'none');
            }

            if (opacity > 0 && opacity < 1 && element.matches('body > *, main') && hasText(element)) {
                setStyle(element, 'opacity', '1');
            }
        }

        for (const root of [documentElement, body]) {
            const {overflowY, position} = getComputedStyle(root);

            if (overflowY === 'hidden') {
                setStyle(root, 'overflow-y', 'auto');
            }

            if (position === 'fixed') {
                setStyle(root, 'position', 'static');
            }

            for (const pseudoElement of ['::before', '::after']) {
                const style = getComputedStyle(root, pseudoElement);

                if (style.position === 'fixed' && style.visibility === 'visible' && !(style.zIndex < 0) && isTranslucent(style)) {
                    // Unlike a style element, an animation is not subject to the page's Content-Security-Policy.
                    root.animate({visibility: ['hidden', 'hidden']}, {pseudoElement, fill: 'forwards'});
                }
            }
        }
    }

    function hideOverlays() {
        // Descendants come first, so that a container is judged without the banner in it.
        const elements = document.body ? listElements(document.body).reverse() : [];

        for (const element of elements) {
            if (!isRendered(element)) {
                continue;
            }

            if (isConsentBanner(element) || isNewsletterPopup(element)) {
                listNoticeParts(element).forEach(hideBanner);
                window[STATE_KEY].hasFoundBanner = true;
            } else if (element.matches(AD_SELECTOR) && !element.querySelector('main, h1')) {
                hideElement(element);
            }
        }

        // A backdrop can appear later than its dialog.
        if (window[STATE_KEY].hasFoundBanner) {
            restorePage(elements);
        }
    }

    function observePage() {
        let isThrottled = false;
        let hasPendingMutation = false;

        // The first mutation is handled before the next paint, so that a late dialog never shows.
        function handleMutation() {
            hasPendingMutation = isThrottled;

            if (!isThrottled) {
                isThrottled = true;
                requestAnimationFrame(hideOverlays);
                setTimeout(() => {
                    isThrottled = false;

                    if (hasPendingMutation) {
                        handleMutation();
                    }
                }, THROTTLE_INTERVAL_MS);
            }
        }

        new MutationObserver(handleMutation).observe(document, {subtree: true, childList: true, attributeFilter: ['class', 'style', 'open', 'hidden']});
    }

    if (!window[STATE_KEY]) {
        window[STATE_KEY] = {hasFoundBanner: false};
        observePage();
    }

    hideOverlays();

    return Boolean(document.body) && (isConsentRequest(document.body) || (window[STATE_KEY].hasFoundBanner && !hasContent(document.body)));
})();`;
