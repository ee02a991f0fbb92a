import type { CoreServices, FileEntry } from '@withal/core/services';
import type { ComponentType } from 'react';

export type DocumentPickResult =
  /** Each path is a copy inside FileStore.cacheDirectory; name is the original. */
  | { status: 'picked'; files: FileEntry[] }
  /** The file exceeds MAX_BACKUP_BYTES, and was neither copied nor read. */
  | { status: 'tooLarge'; name: string; size: number }
  | { status: 'cancelled' };

export type DocumentPicker = {
  pickDocuments: () => Promise<DocumentPickResult>;
  /** Opens the save dialog for JSON files inside FileStore.cacheDirectory. */
  saveDocuments: (files: FileEntry[]) => Promise<'saved' | 'cancelled'>;
};

export type ShareSheet = {
  /** Resolves when the sheet closes, which does not imply delivery. */
  shareFiles: (files: FileEntry[]) => Promise<void>;
};

/** Times are epoch milliseconds. */
export type DateTimeRequest = {
  mode: 'date' | 'datetime';
  value: number;
  maximum: number;
};

export type DateTimeInputProps = DateTimeRequest & {
  onChange: (value: number) => void;
};

export type DateTimePicker =
  /** iOS: a view that the app places inside its own dialog. */
  | { presentation: 'inline'; Input: ComponentType<DateTimeInputProps> }
  /** Android: system dialogs. openDialog resolves null when dismissed. */
  | {
      presentation: 'dialog';
      openDialog: (request: DateTimeRequest) => Promise<number | null>;
      dismissDialog: () => void;
    };

export type Clipboard = { copyText: (text: string) => void };

export type Haptics = { playLightImpact: () => void };

export type SystemSettings = {
  uses24HourClock: () => boolean;
  /** The system text size; 1 is the default and 2 is 200%. */
  getFontScale: () => number;
  openAppSettings: () => Promise<void>;
};

export type BuildConfig = {
  appVersion: string;
  /** The default Cloud Save server. Null when the build names none. */
  cloudSaveUrl: string | null;
  /** True in debug builds. Release builds require HTTPS. */
  allowsHttp: boolean;
};

/** Everything that the app needs from the device. The entry point builds it. */
export type AppServices = CoreServices & {
  buildConfig: BuildConfig;
  clipboard: Clipboard;
  dateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
};
