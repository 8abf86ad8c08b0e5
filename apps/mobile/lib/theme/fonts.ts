import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium'
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular'
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold'
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold'
import { Outfit_300Light } from '@expo-google-fonts/outfit/300Light'
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular'
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium'

/** Imported by weight: a package's root import bundles every weight of the family. */
export const fontAssets = {
  JetBrainsMono_500Medium,
  Manrope_400Regular,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Outfit_300Light,
  Outfit_400Regular,
  Outfit_500Medium,
}

export type FontName = keyof typeof fontAssets
