const CONTROL_SELECTOR =
  '[role=button], [role=checkbox], [role=radio], [role=switch], [role=slider], input, textarea';
/** Layout can round a 44-point box down by a fraction. */
const MIN_TARGET_SIDE = 43.5;

/** Describes each visible control that has no accessible name or is smaller than 44 points. */
export function findControlProblems(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSide) =>
      controls
        .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .map(control => [control.getAttribute('aria-label'), control.getBoundingClientRect()])
        .filter(([name, { width, height }]) => !name || Math.min(width, height) < minSide)
        .map(([name, { width, height }]) => `name=${name} width=${width} height=${height}`),
    MIN_TARGET_SIDE,
  );
}
