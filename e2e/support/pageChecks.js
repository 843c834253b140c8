import assert from 'node:assert/strict';
import axe from 'axe-core';

const MAX_RETRY_COUNT = 5;
const AXE_OPTIONS = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    resultTypes: ['violations'],
    iframes: false,
    // A phone's scroll views are moved by touch and by the screen reader, and take no keyboard focus.
    rules: {'scrollable-region-focusable': {enabled: false}},
};

/** Runs in the page. Describes each element that crosses a side of the window or of a vertical scroll view. */
function findOverflowingElements() {
    const TOLERANCE_PX = 1;
    const descriptions = [];

    function visitElement(element, bounds) {
        const style = getComputedStyle(element);
        const rect = element.getBoundingClientRect();
        const hasText = Array.from(element.childNodes).some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
        const isContent = hasText || element.matches('input, textarea, button, [tabindex="0"]');
        const isScrolledVertically = /auto|scroll/.test(style.overflowY);

        if (style.visibility === 'hidden' || style.opacity === '0' || element instanceof SVGElement) {
            return;
        }

        if (isContent && rect.width > 0 && (rect.left < bounds.left - TOLERANCE_PX || rect.right > bounds.right + TOLERANCE_PX)) {
            const name = element.dataset.testid ?? element.ariaLabel ?? element.textContent.slice(0, 60);

            descriptions.push(
                `"${name}" spans ${Math.round(rect.left)} to ${Math.round(rect.right)}, outside ${bounds.left} to ${bounds.right}`,
            );
        } else if (isScrolledVertically || !/auto|scroll/.test(style.overflowX)) {
            // The spans of a text that ends in an ellipsis extend past it by design.
            const children = style.textOverflow === 'ellipsis' ? [] : Array.from(element.children);

            children.forEach((child) => visitElement(child, isScrolledVertically ? rect : bounds));
        }
    }

    visitElement(document.body, {left: 0, right: document.documentElement.clientWidth});

    return descriptions;
}

async function findAccessibilityViolations(page) {
    if (!(await page.evaluate(() => 'axe' in window))) {
        await page.evaluate(axe.source);
    }

    const violations = await page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);

    return violations.flatMap(({id, nodes}) =>
        nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 300)}\n${node.failureSummary}`),
    );
}

/** Runs in the page. Resolves after a series of frames without a finite CSS animation or a change of an inline style. */
async function waitForTransitions() {
    const IDLE_FRAME_COUNT = 5;
    // The progress bar of a playlist's preview never stops.
    const MAX_FRAME_COUNT = 120;
    const isFiniteAnimation = ({playState, effect}) => playState === 'running' && effect.getComputedTiming().endTime !== Infinity;
    let idleFrameCount = 0;
    let previousStyles;

    await document.fonts.ready;

    for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT && idleFrameCount < IDLE_FRAME_COUNT; frameIndex += 1) {
        await new Promise(requestAnimationFrame);

        const styles = Array.from(document.querySelectorAll('[style]'), ({style}) => style.cssText).join();

        idleFrameCount = styles === previousStyles && !document.getAnimations().some(isFiniteAnimation) ? idleFrameCount + 1 : 0;
        previousStyles = styles;
    }
}

/** Resolves to the failures of one state of the page. Failures that were measured while the DOM changed are measured again. */
async function findFailures(page, remainingRetryCount = MAX_RETRY_COUNT) {
    const getMarkup = () => page.evaluate(() => document.body.innerHTML);

    await page.evaluate(waitForTransitions);

    const initialMarkup = await getMarkup();
    const failures = [...(await page.evaluate(findOverflowingElements)), ...(await findAccessibilityViolations(page))];
    const isOutdated = failures.length > 0 && (await getMarkup()) !== initialMarkup;

    return isOutdated && remainingRetryCount > 0 ? findFailures(page, remainingRetryCount - 1) : failures;
}

/** Fails on horizontal overflow and on an axe-core violation. */
export async function checkScreen(page) {
    let failures = await findFailures(page);

    // A toast that covers part of a control violates target-size until it closes.
    if (failures.length > 0 && failures.every((failure) => failure.startsWith('target-size:'))) {
        await page.getByTestId('toast').waitFor({state: 'detached'});
        failures = await findFailures(page);
    }

    assert.ok(failures.length === 0, `${page.url()} has layout or accessibility failures:\n\n${failures.join('\n\n')}`);
}
