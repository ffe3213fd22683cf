import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';

import { FONT_FAMILY } from '@/constants/tokens';

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: Rubik_400Regular,
  [FONT_FAMILY.medium]: Rubik_500Medium,
  [FONT_FAMILY.semiBold]: Rubik_600SemiBold,
};
