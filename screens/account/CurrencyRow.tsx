import { ListRow } from '@/components/cards/ListRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useListCurrenciesQuery, type DisplayCurrency } from '@/redux/api/generated/studshelfApi';
import { chooseCurrency } from '@/redux/preferences/currencyThunks';

const CURRENCY_NAMES: Record<DisplayCurrency, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'Pound sterling',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  CHF: 'Swiss franc',
  SEK: 'Swedish krona',
  DKK: 'Danish krone',
  NOK: 'Norwegian krone',
  PLN: 'Polish złoty',
  JPY: 'Japanese yen',
};

export function CurrencyRow() {
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const displayCurrency = useDisplayCurrency();
  const { data: currencyList, isError, refetch } = useListCurrenciesQuery();

  const options = (currencyList?.displayCurrencies ?? [displayCurrency]).map((code) => ({
    value: code,
    label: `${CURRENCY_NAMES[code]} (${code})`,
  }));

  function openSheet() {
    if (isError) {
      void refetch();
    }
    sheet.open();
  }

  return (
    <>
      <ListRow icon="cash-outline" title="Currency" value={displayCurrency} onPress={openSheet} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Currency"
        subtitle={isError ? 'Connect to see more currencies' : 'For value ranges and totals'}
        icon="cash-outline"
        options={options}
        value={displayCurrency}
        onChange={(currency) => dispatch(chooseCurrency(currency))}
      />
    </>
  );
}
