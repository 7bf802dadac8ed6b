/** Removes differences between a browser and a phone. */
export const PHONE_DEFAULTS_CSS = `
* {
  /* Unlike CSS, Yoga lets text shrink below the width of its longest word. */
  min-width: 0;

  /*
   * On a phone, a scroll can start on a gesture's view. In a browser, gesture-handler resets a
   * detector's touchAction to an inline "none" whenever it configures the gesture.
   */
  touch-action: pan-y !important;
}
`;
