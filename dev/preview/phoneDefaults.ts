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

/* Draws react-native-web's switch at the size of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child { height: 100%; border-radius: 16px !important; }
  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px;
    background: white !important;
  }
  &:has(> input:checked) > div:nth-child(2) { margin-left: -29px !important; }
}
`;
