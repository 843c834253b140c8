import assert from 'node:assert/strict';
import axe from 'axe-core';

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

/**
 * Fails on horizontal overflow and on an axe-core violation. A transition can cause either, and a toast can cover part of a control for 8 s,
 * so the check is repeated until it passes. The pauses between attempts add up to 14 s.
 */
export async function checkScreen(page) {
    const MAX_ATTEMPT_COUNT = 9;
    let failures;

    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT && failures?.length !== 0; attemptIndex += 1) {
        await page.waitForTimeout(attemptIndex * 400);
        failures = [...(await page.evaluate(findOverflowingElements)), ...(await findAccessibilityViolations(page))];
    }

    assert.ok(failures.length === 0, `${page.url()} has layout or accessibility failures:\n\n${failures.join('\n\n')}`);
}
