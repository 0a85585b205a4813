import {
  type CardMode,
  DEFAULT_DAILY_NEW_LIMIT,
  DEFAULT_LEVEL,
  type SortMode,
} from '@phrasetrail/corpus';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {ApiSchemas} from '@core/api';
import type {LanguagePreference} from '@core/i18n';
import type {KeyValueStore} from '@core/platform';

const STORAGE_KEY = 'settings';

export const READING_THEMES = ['original', 'plain', 'sepia', 'green'] as const;
export type ReadingTheme = (typeof READING_THEMES)[number];

/** The settings that follow the account to its other devices. */
export type StudySettings = Required<ApiSchemas['SettingsUpdate']>;

export interface DeviceSettings {
  interfaceLanguage: LanguagePreference;
  theme: 'system' | 'light' | 'dark';
  /** The order of "All" in the Library. Each Folder has its own. */
  librarySortMode: SortMode;
  reviewMode: CardMode;
  playbackRate: number;
  uploadsOnMobileData: boolean;
  sendsErrorReports: boolean;
  showsTranslation: boolean;
  /** Whether the Reader and the Player mark suggested and saved Phrases. */
  showsMarks: boolean;
  readerFontSize: number;
  /** A multiple of the font size. */
  readerLineHeight: number;
  readerTheme: ReadingTheme;
}

export type SettingValues = StudySettings & DeviceSettings;

const DEFAULT_STUDY_SETTINGS: StudySettings = {
  explanationLang: 'zh',
  autoPronounce: false,
  voice: 'en-US',
  dailyNewLimit: DEFAULT_DAILY_NEW_LIMIT,
  reminderTime: null,
  transcriptionModel: 'local',
  level: DEFAULT_LEVEL,
};
const STUDY_SETTING_NAMES = Object.keys(
  DEFAULT_STUDY_SETTINGS,
) as (keyof StudySettings)[];

const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  interfaceLanguage: 'system',
  theme: 'system',
  librarySortMode: 'added',
  reviewMode: 'cloze',
  playbackRate: 1,
  uploadsOnMobileData: false,
  sendsErrorReports: true,
  showsTranslation: true,
  showsMarks: true,
  readerFontSize: 19,
  readerLineHeight: 1.7,
  readerTheme: 'original',
};

export interface Settings {
  store: Omit<StoreApi<SettingValues>, 'setState'>;
  /** Loads the stored device settings. */
  restore(): Promise<void>;
  /** Applies `unsentChanges` over the server's copy, which is null for the guest. */
  loadStudySettings(
    serverSettings: StudySettings | null,
    unsentChanges: Partial<StudySettings>[],
  ): void;
  /**
   * Applies `changes` at once and resolves when the device settings are stored.
   * A study setting persists only through an `updateUser` request.
   */
  update(changes: Partial<SettingValues>): Promise<void>;
}

export function createSettings(storage: KeyValueStore): Settings {
  const store = createStore<SettingValues>(() => ({
    ...DEFAULT_STUDY_SETTINGS,
    ...DEFAULT_DEVICE_SETTINGS,
  }));
  return {
    store,
    async restore() {
      store.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
    },
    loadStudySettings(serverSettings, unsentChanges) {
      // A user that an older version stored lacks the newer settings.
      const settings = {...DEFAULT_STUDY_SETTINGS, ...serverSettings};
      const values = Object.fromEntries(
        STUDY_SETTING_NAMES.map(name => [name, settings[name]]),
      );
      store.setState(Object.assign(values, ...unsentChanges));
    },
    update(changes) {
      store.setState(changes);
      return storage.setItem(
        STORAGE_KEY,
        JSON.stringify(store.getState(), Object.keys(DEFAULT_DEVICE_SETTINGS)),
      );
    },
  };
}
