import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Fraunces_600SemiBold };

// Each weight is its own family: Android does not select a loaded font by fontWeight.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  display: 'Fraunces_600SemiBold',
};

const { regular, semibold, display } = FONT_FAMILIES;

export const TEXT_VARIANTS = StyleSheet.create({
  display: { fontFamily: display, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: display, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: display, fontSize: 20, lineHeight: 26 },
  amount: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
});
