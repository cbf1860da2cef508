export const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  primary: '#4F46E5',
  primaryDeep: '#3730A3',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#E0E7FF',
  /** A translucent fill for controls on `primary` or `inverse`. */
  overlay: 'rgba(255, 255, 255, 0.14)',
  primaryText: '#4F46E5',
  primaryTint: '#EEF2FF',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#BE123C',
  dangerTint: '#FFE4E6',
  dangerFill: '#BE123C',
  /** The ground of the cart bar and of toasts, under `onPrimary` text. */
  inverse: '#0F172A',
  backdrop: 'rgba(15, 23, 42, 0.6)',
  stripe: '#C7D2FE',
  counter: '#E0E7FF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#334155',
  border: '#334155',
  borderStrong: '#475569',
  text: '#F1F5F9',
  textSecondary: '#A3B1C6',
  primaryText: '#A5B4FC',
  primaryTint: '#312E81',
  success: '#6EE7B7',
  successTint: '#064E3B',
  warning: '#FCD34D',
  warningTint: '#57300C',
  danger: '#FDA4AF',
  dangerTint: '#5B1428',
  inverse: '#334155',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  stripe: '#A5B4FC',
  counter: '#312E81',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, {foreground: ColorName; background: ColorName}> = {
  neutral: {foreground: 'textSecondary', background: 'surfaceRaised'},
  primary: {foreground: 'primaryText', background: 'primaryTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
};

export const ILLUSTRATION_COLORS = {bowl: '#F59E0B', cup: '#10B981'};
