export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const BORDER_WIDTH = { thin: 1, medium: 2, thick: 3 } as const;

export const RADIUS = { card: 2, control: 4, large: 12, pill: 999 } as const;

export const MIN_TARGET_SIZE = 48;

/** The width limit of forms and text on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

/** Two taps within both limits are one double tap. */
export const DOUBLE_TAP = { intervalMs: 400, distance: 24 } as const;
