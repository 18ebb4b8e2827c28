import { defineErrors } from '@cuemark/domain';

export const MAX_CSV_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 50_000;
export const MAX_CSV_COLUMN_COUNT = 200;

export const createCsvError = defineErrors({
  csv_too_large: 'This file is too large. Import up to 20 MB, 50,000 rows and 200 columns at a time.',
  csv_not_utf8: 'This isn\'t a UTF-8 CSV file. In your spreadsheet, choose Save As, then "CSV UTF-8".',
  csv_empty: 'This file needs a row of headings with at least one row below it.',
});
