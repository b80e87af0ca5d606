export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tile: 12, button: 14, card: 16, hero: 20, pill: 999 };

export const SCREEN_MARGIN = SPACE.lg;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_SIZE = 44;
