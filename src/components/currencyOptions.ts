import { CURRENCIES } from '@cuemark/domain';

export const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`,
}));
