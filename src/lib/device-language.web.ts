// expo-localization would also build number formats here, which is slow and holds up the start.
export const deviceLanguageCode = () => navigator.language.split('-')[0];
