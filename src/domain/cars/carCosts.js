import { countMinorUnits } from '../../utils/currencies';

/** The smallest amount that is convenient to hand over, in whole units. The default is 1. */
const ROUNDING_UNITS = { JPY: 100, KRW: 1000, TWD: 10, THB: 10 };

/** Returns each payer's share of the costs of `carView`, rounded up, or null for no share. */
export const calculateCostShare = (carView, currency) => {
  const { fuelAmount, tollAmount, passengers, isDriverSharingCosts } = carView;
  const totalAmount = (fuelAmount ?? 0) + (tollAmount ?? 0);
  if (totalAmount === 0 || passengers.length === 0) {
    return null;
  }
  const payerCount = passengers.length + (isDriverSharingCosts ? 1 : 0);
  const roundingAmount = (ROUNDING_UNITS[currency] ?? 1) * countMinorUnits(currency);
  return Math.ceil(totalAmount / (payerCount * roundingAmount)) * roundingAmount;
};
