import { useTranslation } from 'react-i18next';

/** The bundled songs name their themes in Spanish; other themes show as they were written. */
export function useThemeNames() {
  const { t } = useTranslation();
  const labels = new Map(Object.entries(t('songs.themes', { returnObjects: true })));
  const known = [...labels.keys()];
  return {
    known,
    labelOf: (theme: string) => labels.get(theme) ?? theme,
    themeOf: (label: string) =>
      known.find((theme) => labels.get(theme)?.toLowerCase() === label.toLowerCase()) ?? label,
  };
}
