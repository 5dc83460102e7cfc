import { configureFonts } from 'react-native-paper';

import { FONT_FAMILIES } from './typography.js';

const LIGHT_TOKENS = {
  background: '#FFFFFF',
  surface: '#F8F9FA',
  raised: '#FFFFFF',
  field: '#F0F4F8',
  text: '#22272E',
  secondaryText: '#5F6770',
  primary: '#1864AB',
  onPrimary: '#FFFFFF',
  accent: '#4DABF7',
  chartBar: '#A5D8FF',
  stockTint: '#DCEFFE',
  revisionTint: '#FFF8E1',
  revisionOutline: '#FFE08A',
  divider: '#E5EAF0',
  controlOutline: '#87919C',
  placeholder: '#E9ECEF',
  error: '#B3261E',
  errorContainer: '#FFE3E6',
  onErrorContainer: '#7A1C1C',
};

const DARK_TOKENS = {
  background: '#101418',
  surface: '#1A2027',
  raised: '#1A2027',
  field: '#232B34',
  text: '#E8EDF2',
  secondaryText: '#A3AEBA',
  primary: '#74C0FC',
  onPrimary: '#06223B',
  accent: '#4DABF7',
  chartBar: '#2F6690',
  stockTint: '#14293B',
  revisionTint: '#2B2614',
  revisionOutline: '#5C4E1C',
  divider: '#2A333D',
  controlOutline: '#74808D',
  placeholder: '#2A333D',
  error: '#FFB4AB',
  errorContainer: '#4A1D21',
  onErrorContainer: '#FFD9DC',
};

/** Sets every Material colour role, because a role that is left out keeps Paper's purple. */
function createMaterialColors(tokens, inverseTokens) {
  const { primary, onPrimary, stockTint, text, secondaryText, raised } = tokens;
  return {
    primaryContainer: stockTint,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: stockTint,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: stockTint,
    onTertiaryContainer: primary,
    onError: onPrimary,
    onBackground: text,
    onSurface: text,
    surfaceVariant: tokens.field,
    onSurfaceVariant: secondaryText,
    surfaceDisabled: tokens.placeholder,
    onSurfaceDisabled: secondaryText,
    outline: tokens.controlOutline,
    outlineVariant: tokens.divider,
    inverseSurface: text,
    inverseOnSurface: tokens.background,
    inversePrimary: inverseTokens.primary,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: 'rgba(0, 0, 0, 0.5)',
    elevation: {
      level0: 'transparent',
      level1: raised,
      level2: raised,
      level3: raised,
      level4: raised,
      level5: raised,
    },
  };
}

function createMaterialFonts() {
  const fonts = configureFonts({
    config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  return {
    ...fonts,
    labelLarge: { ...fonts.labelLarge, fontFamily: FONT_FAMILIES.semibold, fontSize: 15 },
    headlineSmall: { ...fonts.headlineSmall, fontFamily: FONT_FAMILIES.display, fontSize: 22 },
  };
}

// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper; its provider adds the defaults.
function createTheme(tokens, inverseTokens) {
  return {
    dark: tokens === DARK_TOKENS,
    mode: 'exact',
    colors: { ...tokens, ...createMaterialColors(tokens, inverseTokens) },
    fonts: createMaterialFonts(),
  };
}

export const lightTheme = createTheme(LIGHT_TOKENS, DARK_TOKENS);
export const darkTheme = createTheme(DARK_TOKENS, LIGHT_TOKENS);
