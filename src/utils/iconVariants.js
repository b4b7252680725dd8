export const ICON_VARIANTS = ['default', 'green', 'dark'];

/** The suffix of each variant's Android activity alias, and the name of its iOS alternate icon. */
export const NATIVE_ICON_NAMES = { default: 'Default', green: 'Green', dark: 'Dark' };
