export const OSM_ATTRIBUTION = '© OpenStreetMap contributors';
export const HERE_ATTRIBUTION = '© HERE';
