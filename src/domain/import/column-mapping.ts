import { IMPORT_FIELD_NAMES, IMPORT_FIELDS, type ImportField } from './import-fields';
import { normalizeName } from './normalize-text';
import type { SourceFormat } from './source-formats';

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** Matches columns by name. A column goes to the first field that has its name as an alias. */
export function mapColumns(header: readonly string[], format: SourceFormat): ColumnMapping {
  const unmappedNames: (string | null)[] = header.map(normalizeName);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELD_NAMES) {
    const columnIndex = [format.aliases[field] ?? [], IMPORT_FIELDS[field].aliases]
      .flat()
      .map((alias) => unmappedNames.indexOf(normalizeName(alias)))
      .find((index) => index !== -1);
    if (columnIndex === undefined) continue;
    mapping[field] = columnIndex;
    unmappedNames[columnIndex] = null;
  }
  return mapping;
}

/** Returns the trimmed cell, or '' for an unmapped field or a short row. */
export function getCell(cells: readonly string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '').trim();
}

export function getColumnName(header: readonly string[], columnIndex: number): string {
  return getCell(header, columnIndex) || `Column ${columnIndex + 1}`;
}
