export interface Linking {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects if no app opens `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
