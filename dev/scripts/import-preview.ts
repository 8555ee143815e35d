import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { DATE_ORDERS } from '@/domain/import/fields/date';
import { ImportError } from '@/domain/import/import-error';
import { describeImportError } from '@/domain/import/import-error-texts';
import { assertImportSize } from '@/domain/import/import-limits';

import { previewImport } from '../import/preview-import';

const USAGE = `Usage: npm run --silent import:preview -- FILE [--date-order ${DATE_ORDERS.join('|')}]`;

function previewFile(): object {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [filePath] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (filePath === undefined || dateOrder !== values['date-order']) throw new Error(USAGE);

  assertImportSize(statSync(filePath).size);
  const text = new TextDecoder().decode(readFileSync(filePath));
  return previewImport(text, dateOrder && { dateOrder });
}

function describeError(error: unknown): string {
  if (!(error instanceof ImportError))
    return error instanceof Error ? error.message : String(error);
  const { title, message } = describeImportError(error);
  return `${title}. ${message}`;
}

function printJson(value: object): void {
  console.log(JSON.stringify(value, null, 2));
}

try {
  printJson(previewFile());
} catch (error) {
  printJson({ error: describeError(error) });
  process.exitCode = 1;
}
