/** Runs in the page. Lists the exposed controls under 48 dp and the content outside the viewport's width. */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 0.5;
  const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'slider'];
  const targetSelector = ['input', 'textarea', 'select', ...roles.map((role) => `[role="${role}"]`)].join();

  function isInHorizontalScroller({ parentElement: parent }: Element): boolean {
    if (!parent) return false;
    const { overflowX, overflowY } = getComputedStyle(parent);
    return (overflowX === 'auto' && overflowY === 'hidden') || isInHorizontalScroller(parent);
  }

  const problems: string[] = [];
  for (const element of document.querySelectorAll(
    '#root :not([aria-hidden="true"], [aria-hidden="true"] *)',
  )) {
    const isTarget = element.matches(targetSelector);
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    if (!(isTarget || hasText) || !element.checkVisibility()) continue;
    // WCAG exempts a map that pans and zooms from reflow, and its outline has the same controls at full size.
    if (element.closest('[role="figure"]')) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    // WCAG exempts a link inside a sentence from the target size.
    const isInline = getComputedStyle(element).display === 'inline';
    if (isTarget && !isInline && Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE)
      problems.push(`target "${name}" is ${Math.round(width)}x${Math.round(height)}`);
    if ((left < -TOLERANCE || right > innerWidth + TOLERANCE) && !isInHorizontalScroller(element))
      problems.push(`"${name}" spans ${Math.round(left)} to ${Math.round(right)}`);
  }
  return problems;
}
