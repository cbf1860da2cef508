export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const FIELD_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 640;
export const TABLET_MIN_WIDTH = 720;

export const RADII = {badge: 8, square: 14, field: 16, button: 18, card: 20, sheet: 28, pill: 999};

export const SHADOWS = {
  floating: '0 8px 24px rgba(15, 23, 42, 0.24)',
  primary: '0 8px 20px rgba(79, 70, 229, 0.36)',
  paper: '0 8px 28px rgba(15, 23, 42, 0.12)',
};

export const MOTION_DURATION_MS = 200;
