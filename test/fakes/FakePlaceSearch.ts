import type { Address } from '../../src/domain/records';
import { foldText } from '../../src/domain/text/foldText';
import type { PlaceSearch } from '../../src/services/placeSearch';

const ADDRESSES: Address[] = [
  { id: 'a1', name: '12 Baker Street', locality: 'London', lat: 51.518, lng: -0.1555 },
  { id: 'a2', name: 'Málaga', locality: 'Spain', lat: 36.72016, lng: -4.42034 },
];

export class FakePlaceSearch implements PlaceSearch {
  /** While true, `searchAddresses` rejects. */
  isFailing = false;
  readonly searchedTexts: string[] = [];

  async searchAddresses(text: string) {
    this.searchedTexts.push(text);
    if (this.isFailing) {
      throw new Error('FakePlaceSearch is failing');
    }
    return ADDRESSES.filter(({ name }) => foldText(name).includes(foldText(text)));
  }
}
