import type { Coordinates } from './geo.types';
import type { ThemePreference } from './theme.types';

export type Unsubscribe = () => void;

/** `denied` may be requested (again); `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
}

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  load(): Promise<SessionTokens | null>;
  save(tokens: SessionTokens): Promise<void>;
  clear(): Promise<void>;
}

export interface LocationProvider {
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Resolves with null when no position is available within the timeout. `isPrecise` prefers GPS to
   * the faster network position.
   */
  getPosition(options?: { isPrecise?: boolean }): Promise<Coordinates | null>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state and on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface PickedImage {
  /** Local URI, for display. */
  uri: string;
  sizeBytes: number | null;
  appendTo(formData: FormData, fieldName: string): void;
}

export interface ImagePicker {
  /** Resolves with null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

/** Options and credentials in WebAuthn's JSON encoding. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies resolve with null when the user cancels. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface UrlOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface ShareSheet {
  shareText(content: { title: string; message: string }): Promise<void>;
}

export interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  title: string;
  message?: string;
  /** At most two: an Android dialog has three buttons, including Cancel. */
  actions: readonly DialogAction<Value>[];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves with the selected action's value, or null when cancelled. */
  showDialog<Value extends string>(
    request: DialogRequest<Value>,
  ): Promise<Value | null>;
}

export interface Locale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  getTimezone(): string;
}

/** The theme of what the system draws: dialogs, pickers and the keyboard. */
export interface NativeTheme {
  setPreference(preference: ThemePreference): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
