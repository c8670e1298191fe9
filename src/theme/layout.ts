export const GUTTER = 18;
export const CARD_GAP = 12;
export const CARD_PADDING = 14;
export const CARD_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;

/** The height of the tab bar and the diameter of the add button. */
export const FLOATING_BAR_SIZE = 62;
export const FLOATING_BAR_INSET = 16;

export const TABLET_MIN_WIDTH = 768;
export const FORM_MAX_WIDTH = 640;

export const PROGRESS_DURATION_MS = 700;
