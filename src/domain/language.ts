export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Staff documents hold a Japanese `name` and an optional `nameEn`. */
export function getLocalizedName(
  { name, nameEn }: { name: string; nameEn?: string | null },
  language: Language,
): string {
  return language === 'en' && nameEn ? nameEn : name;
}
