import { type Command, Option } from 'commander';

import { formatInteger } from '@avdar/domain';

import type { Importer } from '../import/importer';
import * as importers from '../import/importers';
import {
  importFile,
  type ImportOptions,
  type ImportResult,
} from '../import/importFile';
import type { CommandContext } from './context';

const MAX_PRINTED_WARNINGS = 20;

const IMPORT_COMMANDS: [name: string, subject: string, importer: Importer][] = [
  ['import-stores', 'stores', importers.storeImporter],
  [
    'import-delivery-zones',
    'delivery fees and times',
    importers.deliveryZoneImporter,
  ],
  [
    'import-products',
    'products, with their brands, categories and images',
    importers.productImporter,
  ],
  ['import-stock', 'physical stock counts', importers.stockImporter],
  [
    'import-spec-definitions',
    'specification labels and units',
    importers.specDefinitionImporter,
  ],
  [
    'import-spec-values',
    'translations of specification values',
    importers.specValueImporter,
  ],
  ['import-synonyms', 'search synonyms', importers.synonymImporter],
];

function formatResult({
  createdCount,
  updatedCount,
  unchangedCount,
  updatedCountByColumn,
}: ImportResult): string {
  const columnCounts = Object.entries(updatedCountByColumn).map(
    ([column, count]) => `${column}: ${formatInteger(count)}`,
  );
  const details = updatedCount > 0 ? ` (${columnCounts.join('; ')})` : '';
  return `${formatInteger(createdCount)} created, ${formatInteger(updatedCount)} updated${details}, ${formatInteger(unchangedCount)} unchanged.`;
}

export function registerImportCommands(
  program: Command,
  { terminal, withDatabase }: CommandContext,
): void {
  program.commandsGroup('Catalog:');
  for (const [name, subject, importer] of IMPORT_COMMANDS) {
    const columns = [
      ...Object.keys(importer.columns),
      ...(importer.hasSpecColumns ? ['spec:<key>'] : []),
    ];
    const command = program
      .command(name)
      .description(`create and update ${subject}`)
      .argument(
        '<file>',
        `CSV or XLSX file with columns from: ${columns.join(', ')}`,
      )
      .option(
        '--dry-run',
        'check the file and count the changes without writing',
      )
      .option(
        '--encoding <name>',
        'encoding of a CSV file that is not UTF-8, such as windows-1251',
      )
      .option('--sheet <name>', 'sheet of an XLSX file')
      .action(async (filePath: string, options: ImportOptions) => {
        const result = await withDatabase(database => {
          terminal.printMessage(`Reading ${filePath}`);
          return importFile(database, importer, filePath, {
            ...options,
            onProgress: terminal.printProgress.bind(terminal),
          });
        });
        for (const warning of result.warnings.slice(0, MAX_PRINTED_WARNINGS))
          terminal.printMessage(`Warning: ${warning}`);
        const omittedCount = result.warnings.length - MAX_PRINTED_WARNINGS;
        if (omittedCount > 0)
          terminal.printMessage(
            `Warnings not shown: ${formatInteger(omittedCount)}`,
          );
        terminal.printLines([
          options.dryRun
            ? `Dry run, nothing was changed: ${formatResult(result)}`
            : formatResult(result),
        ]);
      });
    if ('images' in importer.columns) {
      command.addOption(
        new Option(
          '--media-directory <path>',
          "the server's media directory",
        ).env('MEDIA_DIRECTORY'),
      );
    }
  }
}
