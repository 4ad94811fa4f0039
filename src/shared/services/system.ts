export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the epoch. */
  getTimeMs(): number;
  /** An IANA name. */
  getTimeZone(): string;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface Connectivity {
  /** False only when the backend is known to be unreachable. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppVisibility {
  subscribe(listener: (isVisible: boolean) => void): Unsubscribe;
}

export interface ScreenLock {
  setKeepAwake(isEnabled: boolean): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  /** YYYY-MM-DD. */
  date: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export interface AppInfo {
  version: string;
  platform: string;
}
