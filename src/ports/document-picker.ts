/** The system's file picker. */
export interface DocumentPicker {
  /** Copies the chosen file to `cachePath` in `cacheFiles`, and leaves the original as it is. */
  pickFile(cachePath: string): Promise<'picked' | 'cancelled'>;
}
