/**
 * Runs in the page: targets too small for a thumb, and text that is cut off or untranslated.
 * A name or a title may end in an ellipsis, but not the app's own wording, given as one string.
 */
export function layoutFaults(wording: string) {
  const own = new Set(wording.split('\0'));
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const rangeOf = (text: HTMLElement) => {
    const range = new Range();
    range.selectNodeContents(text);
    return range;
  };

  /** Whether the text leaves the screen, a box that clips it, or its button, before a scroller. */
  const escapes = (text: HTMLElement, axis: 'X' | 'Y') => {
    const [start, end] = axis === 'X' ? ['left', 'right'] : ['top', 'bottom'];
    const { overflowX, fontSize } = getComputedStyle(text);
    const drawn = (overflowX === 'visible' ? rangeOf(text) : text).getBoundingClientRect();
    // A line's box reaches past its letters: by a space at its end, and by the font's margins.
    const slack = parseFloat(fontSize) * 0.35;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const overflow = getComputedStyle(box)[`overflow${axis}`];
      if (/auto|scroll/.test(overflow)) return false;
      if (overflow === 'visible' && !box.matches('[role=button], [role=radio]')) continue;
      const edges = box.getBoundingClientRect();
      if (drawn[start] < edges[start] - slack || drawn[end] > edges[end] + slack) return true;
    }
    return false;
  };
  const endsInEllipsis = (text: HTMLElement) =>
    getComputedStyle(text).overflowX !== 'visible' &&
    (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8);
  const breaksAWord = ({ firstChild, textContent }: HTMLElement) =>
    [...textContent.matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
      if (index + word.length > firstChild.textContent.length) return false;
      const range = new Range();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });

  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'];
  const targets = shown(roles.map((role) => `[role=${role}]`).join());
  const texts = shown('body :is(div, span, h1, h2):not(:has(*), :empty)');
  const ownTexts = texts.filter(({ textContent }) => own.has(textContent));
  return Object.entries({
    'small target': targets.filter(
      (target) => Math.min(target.offsetWidth, target.offsetHeight) < 44,
    ),
    clipped: texts.filter((text) => escapes(text, 'X') || escapes(text, 'Y')),
    shortened: ownTexts.filter(endsInEllipsis),
    'broken word': ownTexts.filter(breaksAWord),
    untranslated: texts.filter(({ textContent }) => /^[a-z]+(\.[\w-]+)+$|\{\{/i.test(textContent)),
  }).flatMap(([fault, elements]) =>
    elements.map((element) => `${fault}: ${element.ariaLabel ?? element.textContent}`),
  );
}
