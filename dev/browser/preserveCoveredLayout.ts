const COVERED_SCREEN_RULE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * Makes a covered screen keep its size and scroll position, as it does on a phone. In a browser React
 * Navigation gives it `display: none`, where FlashList measures every row as 0 high and renders all of them.
 */
export function preserveCoveredLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(COVERED_SCREEN_RULE);
  document.adoptedStyleSheets.push(styleSheet);
}
