import {en} from './locales/en';
import {zh} from './locales/zh';

/** One namespace per feature, and `common` for the text that they share. */
export const RESOURCES = {en, zh};

export type InterfaceLanguage = keyof typeof RESOURCES;
