import type { CommandContext } from '../../commandContext';
import type { Transaction } from '../../db/database';
import { runWithNamedLock } from '../../db/namedLock';
import type { Dependencies } from '../../dependencies';
import { saveExchangeRates } from './exchangeRateRepository';
import { importSales, type SaleImportSummary } from './importSales';
import { parseExchangeRates } from './parseExchangeRates';
import { parseSales } from './parseSales';
import { readImportFile } from './readImportFile';
import { recomputeValues, VALUES_LOCK_NAME } from './recomputeValues';

const LOCK_TIMEOUT_SECONDS = 600;
const PROGRESS_INTERVAL_ITEMS = 10_000;
const MAX_LISTED_ROWS = 10;

function printProgress(doneCount: number, totalCount: number): void {
  if (doneCount % PROGRESS_INTERVAL_ITEMS === 0) {
    console.log(`Computed ${doneCount} of ${totalCount} items`);
  }
}

/**
 * Runs `importData` and the recomputation in one transaction, so that a failure of either leaves
 * the previous data. Prints the lines that `importData` returns after the commit.
 */
async function updateValues(
  { database, clock }: Dependencies,
  importData: (transaction: Transaction) => Promise<string[]> = async () => [],
): Promise<void> {
  const lock = { name: VALUES_LOCK_NAME, timeoutSeconds: LOCK_TIMEOUT_SECONDS };
  const summaryLines = await runWithNamedLock(database, lock, () =>
    database.transaction(async (transaction) => {
      const importLines = await importData(transaction);
      console.log('Computing value ranges');
      const summary = await recomputeValues(transaction, clock.now(), printProgress);
      return [
        ...importLines,
        `Computed the ranges of ${summary.itemCount} items from ${summary.saleCount} sales of the last 365 days.`,
        `Left out for lack of an exchange rate, in at least one currency: ${summary.unconvertedSaleCount} sales.`,
      ];
    }),
  );
  if (!summaryLines) {
    throw new Error(`another process has been updating values for over ${LOCK_TIMEOUT_SECONDS} s`);
  }
  console.log(summaryLines.join('\n'));
}

function describeSaleImport({
  addedCount,
  alreadyStoredCount,
  unmatchedRows,
}: SaleImportSummary): string[] {
  return [
    `Added ${addedCount} sales; ${alreadyStoredCount} were already stored.`,
    `Skipped ${unmatchedRows.length} rows that name no single catalog item.`,
    ...unmatchedRows
      .slice(0, MAX_LISTED_ROWS)
      .map(
        ({ lineNumber, type, number }) => `  line ${lineNumber}: ${type} ${JSON.stringify(number)}`,
      ),
  ];
}

export function registerValuationCommands({
  getCommandGroup,
  getDependencies,
}: CommandContext): void {
  getCommandGroup('exchange-rates')
    .command('import')
    .description("add the European Central Bank's reference rates, then recompute values")
    .argument('<file>', 'history or daily file, .csv or .zip')
    .action(async (filePath: string) => {
      const dependencies = getDependencies();
      const rates = await readImportFile(filePath, parseExchangeRates);
      console.log(`Storing ${rates.length} rates`);
      await updateValues(dependencies, async (transaction) => {
        await saveExchangeRates(transaction, rates, dependencies.clock.now());
        const currencyCount = new Set(rates.map((rate) => rate.currency)).size;
        return [`Imported ${rates.length} rates of ${currencyCount} currencies.`];
      });
    });

  getCommandGroup('sales')
    .command('import')
    .description('add sale prices, then recompute values')
    .argument('<file>', 'CSV with the columns type,number,grade,price,currency,sold_at,source')
    .action(async (filePath: string) => {
      const dependencies = getDependencies();
      console.log(`Reading ${filePath}`);
      const saleRows = await readImportFile(filePath, parseSales);
      await dependencies.catalog.refresh();
      console.log(`Storing ${saleRows.length} sales`);
      await updateValues(dependencies, async (transaction) => {
        const summary = await importSales(
          transaction,
          dependencies.catalog.getSnapshot(),
          saleRows,
        );
        if (summary.unmatchedRows.length === saleRows.length) {
          throw new Error(`${filePath}: no row names a catalog item; has "catalog import" run?`);
        }
        return describeSaleImport(summary);
      });
    });

  getCommandGroup('values')
    .command('recompute')
    .description('recompute all value ranges, as the nightly job does')
    .action(() => updateValues(getDependencies()));
}
