import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

// Poppins has no Greek letters and no tabular figures, so anything that may hold a number or a symbol is Inter.
export const FONTS = {
  display: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  bold: 'Inter_600SemiBold',
};

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Poppins_600SemiBold };

/** An estimate for Inter that errs wide, for placing labels before they are drawn. */
export function textWidth(text: string, fontSize: number): number {
  const narrow = text.match(/[ .,:·iljtfr]/g)?.length ?? 0;
  const wide = text.match(/[%m—←→]/g)?.length ?? 0;
  return fontSize * (0.66 * text.length + 0.33 * (wide - narrow));
}
