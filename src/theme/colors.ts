export const lightColors = {
  background: '#F8F8FA',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F0F4',
  /** The selected segment, which lies on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E3E3EA',
  controlBorder: '#C4C4CF',
  text: '#17171F',
  textSecondary: '#5C5D6B',
  /** Selected chips, selected pins and toasts. */
  inverse: '#17171F',
  onInverse: '#FFFFFF',
  primaryOnInverse: '#FF8A55',
  primary: '#C53C06',
  primaryTint: '#FFF1EA',
  /** Also used on `critical` and on the category colors. */
  onPrimary: '#FFFFFF',
  positive: '#0E7440',
  positiveTint: '#E3F5EA',
  caution: '#8F5400',
  cautionTint: '#FFF3D9',
  critical: '#BE1D2D',
  criticalTint: '#FDEBEC',
  /** The user's dot on the map. */
  userPosition: '#1A6FEB',
  skeleton: '#E9E9EF',
  switchThumb: '#FFFFFF',
  /** Behind sheets and dialogs. */
  backdrop: '#0A0A0F80',
  /** Behind text that lies on a photo. */
  photoOverlay: '#17171FB8',
  onPhotoOverlay: '#FFFFFF',
  transparent: '#00000000',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#111116',
  surface: '#1C1C23',
  surfaceMuted: '#292932',
  surfaceRaised: '#41414E',
  border: '#33333E',
  controlBorder: '#555563',
  text: '#F2F2F6',
  textSecondary: '#A9AAB8',
  inverse: '#F2F2F6',
  onInverse: '#17171F',
  primaryOnInverse: '#C53C06',
  primary: '#FF8A55',
  primaryTint: '#3A2015',
  onPrimary: '#1F0D04',
  positive: '#6FD39B',
  positiveTint: '#14301F',
  caution: '#F5C15B',
  cautionTint: '#362A10',
  critical: '#FF8C94',
  criticalTint: '#3C191D',
  userPosition: '#5AA2FF',
  skeleton: '#2C2C36',
  backdrop: '#000000A6',
};

export const lightCategoryColors = {
  restaurant: '#C2352B',
  event: '#6D3FD1',
  market: '#8A6100',
  beach: '#0B6FB8',
  kids: '#C02679',
  activity: '#0A7A70',
};

export type CategoryColors = typeof lightCategoryColors;

export const darkCategoryColors: CategoryColors = {
  restaurant: '#FF9188',
  event: '#B9A0FF',
  market: '#E8BD55',
  beach: '#74BEF7',
  kids: '#FA8FC6',
  activity: '#5CD3C5',
};

/** The logo keeps these colors in both themes. */
export const logoColors = { pin: '#F26B2A', leaf: '#2F8F5B' };

/** The foreground and background that badges, banners and icon tiles use for each meaning. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  critical: { foreground: 'critical', background: 'criticalTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
