/** Formats the city with its state, such as "Portland, OR". */
export function formatLocality({ city, state }) {
  return state ? `${city}, ${state}` : city;
}

/** Formats the address on one line, such as "100 Main St, Portland, OR 97204". */
export function formatAddress(site) {
  const address = `${site.addressLine}, ${formatLocality(site)}`;
  return site.postalCode ? `${address} ${site.postalCode}` : address;
}
