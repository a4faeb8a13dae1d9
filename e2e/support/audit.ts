import AxeBuilder from '@axe-core/playwright';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. The app clips what is too wide, so the window itself never scrolls to show it. */
function partsOutsideWindow() {
  const sticksOut = ({ left, right, width }) => width > 0 && (left < -1 || right > innerWidth + 1);
  const onMap = '[role=group]:has(> * > [role=application]) *';
  return [...document.querySelectorAll(`body :not(${onMap})`)]
    .filter((part) => sticksOut(part.getBoundingClientRect()))
    .map((part) => `overflows the window: ${part.textContent.slice(0, 60) || part.outerHTML.slice(0, 200)}`);
}

export const overflowsOf = (page) => page.evaluate(partsOutsideWindow);

const pagesWithAxe = new WeakSet();

/** Each WCAG 2.2 AA violation on the page, as one line. `skipped` is a selector. */
export async function violationsOf(page, skipped) {
  // Loading axe costs more than running it, so a page gets it once. Legacy mode opens no second page.
  const axe = new AxeBuilder({ page, axeSource: pagesWithAxe.has(page) ? 'window.axe' : undefined });
  pagesWithAxe.add(page);
  if (skipped) axe.exclude(skipped);
  const { violations } = await axe
    .setLegacyMode()
    .options({ runOnly: WCAG_22_AA, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
}
