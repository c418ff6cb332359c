/** What a person could not read or reach. Runs in the page, so it uses nothing from outside. */
export function findLayoutFaults() {
  const SLACK = 2;
  const LEAST_SCROLL_HEIGHT = 96;
  const CONTROLS =
    'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]';
  const faults = new Set<string>();
  const dialog = [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].at(-1);
  // A phone's browser zooms out to fit what overflows, which makes `innerWidth` grow with it.
  const { clientWidth, clientHeight, scrollWidth } = document.documentElement;
  const root = dialog ?? document.body;

  const isShown = (element: Element) =>
    !element.closest('[aria-hidden=true], [inert]') &&
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const nameOf = (element: Element) =>
    `"${(element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 50)}"`;
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const endsInEllipsis = (style: CSSStyleDeclaration) =>
    style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';

  /** Whether something around the box cuts it, on an axis along which it cannot be scrolled to. */
  function isCutOff(box: DOMRect, from: Element | null) {
    let [fixedX, fixedY] = [true, true];
    const sticksOut = (frame: DOMRect) =>
      (fixedX && (box.left < frame.left - SLACK || box.right > frame.right + SLACK)) ||
      (fixedY && (box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK));
    for (let around = from; around; around = around.parentElement) {
      const style = getComputedStyle(around);
      fixedX &&= !scrolls(style.overflowX);
      fixedY &&= !scrolls(style.overflowY);
      const holdsItsContent = style.overflow !== 'visible' || around.matches(CONTROLS);
      if (holdsItsContent && sticksOut(around.getBoundingClientRect())) return true;
    }
    return sticksOut(new DOMRect(0, 0, clientWidth, clientHeight));
  }

  function checkText(node: Text, element: Element) {
    const paragraph = element.closest('[dir=auto]') ?? element;
    const isShortened = endsInEllipsis(getComputedStyle(paragraph));
    const box = paragraph.getBoundingClientRect();
    if (isCutOff(box, paragraph.parentElement)) faults.add(`Text is cut off: ${nameOf(paragraph)}`);
    if (isShortened) {
      const isSqueezed = paragraph.scrollWidth > box.width + SLACK && box.width < 2 * box.height;
      if (isSqueezed) faults.add(`Text has no room: ${nameOf(paragraph)}`);
      return;
    }
    // Longer words, and addresses, may not fit on any line.
    for (const { 0: word, index } of node.data.matchAll(/(?<!\S)\p{L}{2,12}(?=[.,?]?(\s|$))/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1) faults.add(`"${word}" breaks in two: ${nameOf(paragraph)}`);
    }
  }

  if (scrollWidth > clientWidth) faults.add('The page scrolls sideways');

  for (const element of [...root.querySelectorAll('*')].filter(isShown)) {
    const box = element.getBoundingClientRect();
    if (element.matches(CONTROLS) && isCutOff(box, element.parentElement)) {
      faults.add(`A control is cut off: ${nameOf(element)}`);
    }
    const isScrollArea = scrolls(getComputedStyle(element).overflowY) && !element.matches(CONTROLS);
    if (isScrollArea && box.height < Math.min(LEAST_SCROLL_HEIGHT, element.scrollHeight - SLACK)) {
      faults.add(`Only ${Math.round(box.height)} points are left to scroll: ${nameOf(element)}`);
    }
    if (element.matches('textarea')) continue;
    for (const node of element.childNodes) {
      if (node instanceof Text && node.data.trim()) checkText(node, element);
    }
  }
  return [...faults];
}
