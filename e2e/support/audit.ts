import AxeBuilder from '@axe-core/playwright';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. The app clips what is too wide, so the window itself never scrolls to show it. */
function partsOutsideWindow() {
  const sticksOut = ({ left, right, width }) => width > 0 && (left < -1 || right > innerWidth + 1);
  const onMap = ':has(> [role=application]) *';
  return [...document.querySelectorAll(`body :not(${onMap})`)]
    .filter((part) => sticksOut(part.getBoundingClientRect()))
    .map((part) => `overflows the window: ${part.textContent.slice(0, 60) || part.outerHTML.slice(0, 200)}`);
}

export const overflowsOf = (page) => page.evaluate(partsOutsideWindow);

/** Runs in the page. Icons, initials and maps are pictures, which keep their size. */
function largeTextFaults() {
  const SMALLEST_DOUBLED = 24;
  const shown = (selector) => [...document.querySelectorAll(selector)].filter((one) => one.checkVisibility());
  const small = shown('[dir=auto]:not([aria-hidden=true] *)')
    .filter((text) => parseFloat(getComputedStyle(text).fontSize) < SMALLEST_DOUBLED)
    .map((text) => `is not enlarged: ${text.textContent}`);
  const scrollers = shown('main div').filter((one) => getComputedStyle(one).overflowY === 'auto');
  const hasRoom = scrollers.some(({ clientHeight }) => clientHeight > innerHeight / 2);
  return hasRoom ? small : [...small, 'bars take half of the window'];
}

/** At 200% text: what has stayed small, and whether anything is left of the window to read in. */
export const largeTextFaultsOf = (page) => page.evaluate(largeTextFaults);

/** Loading axe costs more than running it, so a page gets it once, and keeps it as `window.axe`. */
export const loadAxe = (page) =>
  new AxeBuilder({ page }).setLegacyMode().withRules('html-has-lang').analyze();

/** Each WCAG 2.2 AA violation on the page, as one line. `scope` is what axe calls a context. */
export const violationsOf = (page, scope) =>
  page.evaluate(
    async ([context, options]) =>
      (await window.axe.run(context, options)).violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
      ),
    [scope, { runOnly: WCAG_22_AA, resultTypes: ['violations'], selectors: false }],
  );
