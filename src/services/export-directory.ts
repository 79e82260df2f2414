/** In `cacheFiles`. Delete all data empties it, so every file that is shared must be written here. */
export const EXPORT_DIRECTORY = 'exports';
