import type { Address } from './address-lookup';
import type { AddressParts } from './geocoder';

/** "350 Fifth Avenue" and "12 Rue de Rivoli". */
const NUMBER_FIRST_COUNTRIES = ['US', 'CA', 'FR'];
/** "Passeig de Gràcia, 60". The remaining countries write "Storgata 12". */
const COMMA_COUNTRIES = ['ES', 'IT'];

function composeStreetLine({ street, streetNumber, isoCountryCode }: AddressParts): string | null {
  if (!street || !streetNumber) return street;
  const country = isoCountryCode ?? '';
  if (NUMBER_FIRST_COUNTRIES.includes(country)) return `${streetNumber} ${street}`;
  return `${street}${COMMA_COUNTRIES.includes(country) ? ',' : ''} ${streetNumber}`;
}

/** Returns `name` when it is a landmark: geocoders also fill it with the street or its number. */
export function getLandmarkName({ name, street, streetNumber }: AddressParts): string | null {
  if (!name || name === streetNumber || (street && name.includes(street))) return null;
  // Postal codes and Google's plus codes ("95P8+2C") have no lowercase letter.
  return /\d/.test(name) && name === name.toUpperCase() ? null : name;
}

/**
 * Uses the most specific part as the title. `prefersLandmark` puts a landmark before its street.
 * Returns null when `parts` has no text.
 */
export function composeAddress(parts: AddressParts, prefersLandmark = false): Address | null {
  const streetLine = composeStreetLine(parts);
  const landmark = getLandmarkName(parts);
  const lines = prefersLandmark
    ? [landmark, streetLine ?? parts.district, parts.city]
    : [streetLine ?? landmark, parts.district, parts.city];
  const [title, ...areas] = new Set(lines.filter(Boolean));
  return title ? { title, locality: areas.join(', ') || null } : null;
}
