/**
 * Lists the visible controls that lack a role or a name or are smaller than minTargetSize, and
 * the text and controls that overflow horizontally. It runs in the page, so it imports nothing.
 */
export function findScreenFaults(minTargetSize: number): string[] {
  const NATIVE_CONTROLS = 'button, input, textarea, a[href]';
  const CONTROLS = `${NATIVE_CONTROLS}, [tabindex="0"]:not([role="presentation"])`;
  const TEXTS = 'div[dir], h1[dir]';

  const findVisible = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const getName = (element: HTMLElement) => (element.ariaLabel ?? element.innerText).trim();
  const describe = (element: HTMLElement) =>
    `"${getName(element).slice(0, 40) || element.outerHTML.slice(0, 80)}"`;

  function getTargetSize({ offsetWidth, offsetHeight, dataset }: HTMLElement): number[] {
    const slop: number | Record<string, number> = JSON.parse(dataset.hitSlop ?? '0');
    const getSlop = (side: string) => (typeof slop === 'number' ? slop : (slop[side] ?? 0));
    return [
      offsetWidth + getSlop('left') + getSlop('right'),
      offsetHeight + getSlop('top') + getSlop('bottom'),
    ];
  }

  /** Returns true inside a horizontal scroll view or a swiped card. */
  function isDisplaced(element: HTMLElement | null): boolean {
    if (!element) return false;
    const { overflowX, transform } = getComputedStyle(element);
    const isTranslated = new DOMMatrix(transform).e !== 0;
    return overflowX === 'auto' || isTranslated || isDisplaced(element.parentElement);
  }

  function isOverflowing(element: HTMLElement): boolean {
    const { left, right } = element.getBoundingClientRect();
    const isOutsideWindow = left < -1 || right > innerWidth + 1;
    const isOutsideOwnBox =
      element.matches(TEXTS) &&
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis';
    return isOutsideOwnBox || (isOutsideWindow && !isDisplaced(element));
  }

  const faults: string[] = [];
  for (const control of findVisible(CONTROLS)) {
    const size = getTargetSize(control);
    if (!control.matches(`${NATIVE_CONTROLS}, [role]`))
      faults.push(`${describe(control)} has no role`);
    if (!getName(control)) faults.push(`${describe(control)} has no name`);
    if (Math.min(...size) < minTargetSize)
      faults.push(`${describe(control)} is ${size.join(' x ')} pt`);
  }
  for (const element of findVisible(`${CONTROLS}, ${TEXTS}`).filter(isOverflowing)) {
    faults.push(`${describe(element)} overflows horizontally`);
  }
  return faults;
}
