/**
 * Runs in the page: targets too small for a thumb, and text that is cut off or untranslated.
 * A long name may end in an ellipsis, but not a chord, a number or the app's own `wording`.
 */
export function layoutFaults(wording: string) {
  const SHORT = 7;
  const own = new Set(wording.split('\0'));
  const openings = [...own].flatMap(
    (text) => /^([^{«“]{12,})\{\{(?!name|title)/.exec(text)?.[1] ?? [],
  );
  const mustShowWhole = (text: string) =>
    text.length <= SHORT || own.has(text) || openings.some((opening) => text.startsWith(opening));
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
  const endsInEllipsis = (text: HTMLElement) => {
    const { overflowX, fontSize } = getComputedStyle(text);
    const hidesALine = text.scrollHeight - text.clientHeight > parseFloat(fontSize) / 2;
    return overflowX !== 'visible' && (hidesALine || text.scrollWidth > text.clientWidth + 1);
  };
  const breaksAWord = ({ firstChild, textContent }: HTMLElement) =>
    [...textContent.matchAll(/(?<!\S)\p{L}+(?=[.,:;?!]?(\s|$))/gu)].some(({ 0: word, index }) => {
      if (index + word.length > firstChild.textContent.length) return false;
      const range = new Range();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });

  const bars = shown('[role=tablist], [data-testid=stage-dock]');
  const barsTop = Math.min(...bars.map((bar) => bar.getBoundingClientRect().top));
  const staysUnderBars = (target: HTMLElement) => {
    let { bottom } = target.getBoundingClientRect();
    let scrolls = false;
    for (let box = target.parentElement; box; box = box.parentElement) {
      if (!/auto|scroll/.test(getComputedStyle(box).overflowY)) continue;
      bottom -= box.scrollHeight - box.clientHeight - box.scrollTop;
      scrolls = true;
    }
    return scrolls && bottom > barsTop && !target.closest('[role=dialog]');
  };

  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'];
  const targets = shown(roles.map((role) => `[role=${role}]`).join());
  const texts = shown('body :is(div, span, h1, h2):not(:has(*), :empty)');
  const ownTexts = texts.filter(({ textContent }) => mustShowWhole(textContent));
  return Object.entries({
    'small target': targets.filter(
      (target) => Math.min(target.offsetWidth, target.offsetHeight) < 44,
    ),
    'behind the dock': targets.filter(staysUnderBars),
    clipped: texts.filter((text) => escapes(text, 'X') || escapes(text, 'Y')),
    shortened: ownTexts.filter(endsInEllipsis),
    'broken word': ownTexts.filter(breaksAWord),
    untranslated: texts.filter(({ textContent }) => /^[a-z]+(\.[\w-]+)+$|\{\{/i.test(textContent)),
  }).flatMap(([fault, elements]) =>
    elements.map((element) => `${fault}: ${element.ariaLabel ?? element.textContent}`),
  );
}
