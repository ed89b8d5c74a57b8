/**
 * A phone delivers a touch to the view on which it began, but a browser clicks whatever is under the
 * finger when it lifts. Without this, the end of a long press would press the menu that it opened.
 */
function blockRetargetedClicks(): void {
  let pressedPath: EventTarget[] = [];
  addEventListener('pointerdown', (event) => (pressedPath = event.composedPath()), true);
  addEventListener(
    'click',
    (event) => {
      const isRetargeted = !pressedPath.some((target) => target === event.target);
      if (event.pointerType === 'touch' && isRetargeted) event.stopPropagation();
    },
    true,
  );
}

/** The web's stack hides a covered screen from screen readers, but not from the Tab key. */
function disableCoveredScreens(): void {
  const selector = '[aria-hidden=true]:has(button)';
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(`${selector}, [inert]`)) {
      element.toggleAttribute('inert', element.matches(selector));
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
}

/** A web page needs a level-one heading. The app's headings have no level, as on a phone. */
function addPageHeading(): void {
  document.body.insertAdjacentHTML(
    'afterbegin',
    '<header style="position: absolute; clip-path: inset(50%)"><h1>Rallydot preview</h1></header>',
  );
}

/** Makes up for the ways in which a web page differs from a phone. */
export function adaptBrowser(): void {
  blockRetargetedClicks();
  disableCoveredScreens();
  addPageHeading();
}
