const HIDDEN_SCREEN_RULE = `[aria-hidden="true"]:is([style*="display: none"], [style*="z-index: -1"] > *) {
  display: flex !important;
  content-visibility: hidden;
}`;

/**
 * Makes a covered screen or an inactive tab keep its size and scroll position without being drawn, as on a
 * phone. In a browser, React Navigation draws inactive tabs behind the active one, and gives a covered screen
 * `display: none`, where FlashList measures every row as 0 high and renders all of them.
 */
export function detachHiddenScreens(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(HIDDEN_SCREEN_RULE);
  document.adoptedStyleSheets.push(styleSheet);
}
