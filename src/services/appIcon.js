import { changeIcon, getIcon } from 'react-native-change-icon';
import { ICON_VARIANTS, NATIVE_ICON_NAMES } from '../utils/iconVariants';

export const appIcon = {
  /** Resolves to the variant that the home screen shows. */
  getVariant: async () => {
    const nativeName = await getIcon();
    return ICON_VARIANTS.find(variant => NATIVE_ICON_NAMES[variant] === nativeName);
  },

  /** Rejects when the system refuses. On Android, a successful change closes the app. */
  setVariant: async variant => {
    try {
      await changeIcon(NATIVE_ICON_NAMES[variant]);
    } catch (error) {
      if (!error.message.includes('ICON_ALREADY_USED')) {
        throw error;
      }
    }
  },
};
