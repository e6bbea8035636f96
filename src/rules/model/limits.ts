export const MEGABYTE = 1024 * 1024;

export const MAX_BOUGHT = 999;
export const MAX_COUNTED = 1_000_000;
export const MAX_PRICE = 999_999_999;
export const MAX_NAME_LENGTH = 60;
export const MAX_UNIT_LENGTH = 30;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_ORDERED_CATEGORIES = 500;
export const RATE_RANGE = { min: 0.0001, max: 1_000_000 };

export const SETTING_RANGES = {
  zoom: { min: 3, max: 20 },
  nearbyMeters: { min: 50, max: 50_000 },
  termDays: { min: 1, max: 90 },
};

export const MAX_CSV_BYTES = 5 * MEGABYTE;
export const MAX_CSV_ROWS = 20_000;
export const MAX_BACKUP_BYTES = 200 * MEGABYTE;
export const MAX_EMBEDDED_IMAGE_BYTES = 2 * MEGABYTE;
