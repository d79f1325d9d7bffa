export const SAVE_ADDRESS_INTENT = 'save-address';

/** Opens Search, which continues to the label sheet once an address is chosen. */
export const SAVE_ADDRESS_ROUTE = `/search?intent=${SAVE_ADDRESS_INTENT}` as const;
