import { IBMPlexSansArabic_500Medium } from "@expo-google-fonts/ibm-plex-sans-arabic/500Medium";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

/** Each key is the fontFamily of its asset. */
export const FONT_ASSETS = {
  "Inter-500": Inter_500Medium,
  "Inter-600": Inter_600SemiBold,
  "Inter-700": Inter_700Bold,
  "IBMPlexSansArabic-500": IBMPlexSansArabic_500Medium,
  "IBMPlexSansArabic-600": IBMPlexSansArabic_600SemiBold,
  "IBMPlexSansArabic-700": IBMPlexSansArabic_700Bold,
};
