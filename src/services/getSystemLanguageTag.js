import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES } from '../utils/languages';

/** Returns the first of the phone's preferred languages that the app supports, or English. */
export const getSystemLanguageTag = () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
