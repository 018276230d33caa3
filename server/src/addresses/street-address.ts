import { extractIndexTerms, extractTerms, isJapanese } from './search-terms.js';
import type { NewAddress } from './store-addresses.js';

/** The OpenAddresses columns that the search uses. An absent text is empty. */
export interface StreetFields {
  lat: number;
  lng: number;
  number: string;
  street: string;
  city: string;
  district: string;
  region: string;
  postcode: string;
}

const joinParts = (parts: string[], separator: string) => parts.filter(Boolean).join(separator);

/** Orders the parts as the address's own script does. */
function formatAddress({ number, street, city, district, region, postcode }: StreetFields) {
  if (isJapanese(street)) {
    const locality = region + city + district;
    return { name: street + number, locality, text: `${postcode} ${locality}${street} ${number}` };
  }
  const name = joinParts(/\p{sc=Hebrew}/u.test(street) ? [street, number] : [number, street], ' ');
  const locality = joinParts([city || district, joinParts([region, postcode], ' ')], ', ');
  return { name, locality, text: `${name} ${locality} ${district}` };
}

export function buildStreetAddress(fields: StreetFields): NewAddress {
  const { lat, lng } = fields;
  const { name, locality, text } = formatAddress(fields);
  return {
    // The flats of a building become one row. The coordinates, to about 1 km, separate equal
    // addresses in a file that names no towns.
    key: [...extractTerms(text), lat.toFixed(2), lng.toFixed(2)].join(' '),
    name,
    aliases: [],
    locality,
    lat,
    lng,
    population: null,
    terms: [...new Set(extractIndexTerms(text))],
  };
}
