import darkIcon from '../../src/assets/icons/dark.png';
import defaultIcon from '../../src/assets/icons/default.png';
import greenIcon from '../../src/assets/icons/green.png';

const ICON_URLS = { default: defaultIcon, green: greenIcon, dark: darkIcon };

/** The browser tab's icon stands in for the home-screen icon. */
export const createTabIcon = storageKey => {
  const readVariant = () => localStorage.getItem(storageKey) ?? 'default';
  const showIcon = () => {
    document.querySelector('link[rel="icon"]').href = ICON_URLS[readVariant()];
  };

  showIcon();
  return {
    getVariant: async () => readVariant(),
    setVariant: async variant => {
      localStorage.setItem(storageKey, variant);
      showIcon();
    },
  };
};
