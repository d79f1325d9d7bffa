import type { Page } from '@playwright/test';

const MIN_TARGET_DP = 48;
const FOCUSABLE_SELECTOR = '[tabindex="0"], button, a, input, [role="slider"]';
/** List is the accessible form of the markers, and the system sizes its own UI and the widgets. */
const EXEMPT_SELECTOR = '[data-testid="map"], [aria-hidden="true"], .system-ui, .home-screen';
const CONTROL_SELECTOR = `:is(${FOCUSABLE_SELECTOR}):not(${EXEMPT_SELECTOR}, :is(${EXEMPT_SELECTOR}) *)`;

/** Describes each control on screen that lacks a role, a label or a large enough target. */
export function findControlFaults(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements, minTargetDp) => {
    return (elements as HTMLElement[]).flatMap((element) => {
      const { offsetWidth: width, offsetHeight: height } = element;
      if (width === 0) return [];
      const label = element.getAttribute('aria-label');
      const faults = [
        element.tagName === 'DIV' && !element.role && 'has no role',
        !label && 'has no label',
        Math.min(width, height) < minTargetDp && `is ${width} × ${height} dp`,
      ];
      return faults
        .filter(Boolean)
        .map((fault) => `Control "${label ?? element.textContent}" ${fault}`);
    });
  }, MIN_TARGET_DP);
}
