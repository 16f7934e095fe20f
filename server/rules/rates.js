export const ownRates = months => ({ rate: null, months });
