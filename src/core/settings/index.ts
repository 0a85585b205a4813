import {
  type CardMode,
  DEFAULT_DAILY_NEW_LIMIT,
  type SortMode,
} from '@phrasetrail/corpus';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {ApiSchemas} from '@core/api';
import type {LanguagePreference} from '@core/i18n';
import type {KeyValueStore} from '@core/platform';

const STORAGE_KEY = 'settings';

/** The settings that follow the account to its other devices. */
export type StudySettings = Required<ApiSchemas['SettingsUpdate']>;

export interface DeviceSettings {
  interfaceLanguage: LanguagePreference;
  theme: 'system' | 'light' | 'dark';
  /** The order of "All" in the Library. Each Folder has its own. */
  librarySortMode: SortMode;
  reviewMode: CardMode;
  readerFontSize: number;
  /** A multiple of the font size. */
  readerLineHeight: number;
}

export type SettingValues = StudySettings & DeviceSettings;

const DEFAULT_VALUES: SettingValues = {
  explanationLang: 'zh',
  autoPronounce: false,
  voice: 'en-US',
  dailyNewLimit: DEFAULT_DAILY_NEW_LIMIT,
  interfaceLanguage: 'system',
  theme: 'system',
  librarySortMode: 'added',
  reviewMode: 'cloze',
  readerFontSize: 19,
  readerLineHeight: 1.7,
};

export interface Settings {
  store: Omit<StoreApi<SettingValues>, 'setState'>;
  restore(): Promise<void>;
  /** Applies `changes` at once and resolves when they are stored. */
  update(changes: Partial<SettingValues>): Promise<void>;
}

export function createSettings(storage: KeyValueStore): Settings {
  const store = createStore(() => DEFAULT_VALUES);
  return {
    store,
    async restore() {
      store.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
    },
    async update(changes) {
      const previousJson = JSON.stringify(store.getState());
      store.setState(changes);
      const json = JSON.stringify(store.getState());
      if (json !== previousJson) {
        await storage.setItem(STORAGE_KEY, json);
      }
    },
  };
}
