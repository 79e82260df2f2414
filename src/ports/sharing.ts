export type SharedFileType = 'csv' | 'pdf' | 'zip';

/** The system share sheet. */
export interface Sharing {
  /** Resolves when the sheet closes, whether or not the user chose a target. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
  shareText(text: string): Promise<void>;
}
