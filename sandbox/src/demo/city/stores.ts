import type { Place, Vertical } from '@delivery-ops/domain';
import { chanceFrom } from '../chance';
import { addressIn, districts, type District } from './districts';
import { madeUpPhone } from './people';

export interface CityStore {
  id: string;
  name: string;
  verticals: Vertical[];
  district: District;
  address: Place;
  phone: string;
}

export const openAllWeek = [0, 1, 2, 3, 4, 5, 6].map((day) => ({
  day,
  open: '07:00',
  close: '23:00',
}));

const madeUpStores: [name: string, verticals: Vertical[], district: District][] = [
  ["Mama Sade's Pot", ['food', 'mealPrep'], districts.yaba],
  ['Ember & Yaji Grill', ['food'], districts.ikeja],
  ['Ofada Corner', ['food'], districts.surulere],
  ['Third Bridge Bistro', ['food'], districts.gbagada],
  ['Pepper Lagoon', ['food'], districts.victoriaIsland],
  ['Small Chops Society', ['food'], districts.lekki],
  ['Sunbird Bakery', ['food', 'store'], districts.maryland],
  ['Basket & Barrow', ['store'], districts.ilupeju],
  ['Iroko Fresh Market', ['store'], districts.ikoyi],
  ['Evergreen Provisions', ['store'], districts.surulere],
  ['Bright Broom Homes', ['cleaning'], districts.maryland],
  ['Harmattan Cleaners', ['cleaning'], districts.lekki],
  ['Sunday Stew Club', ['mealPrep'], districts.ikoyi],
  ['Shea & Dew Studio', ['skincare'], districts.victoriaIsland],
  ['Camwood Skin Bar', ['skincare'], districts.yaba],
];

/** The active stores, which orders come from. */
export const cityStores: readonly CityStore[] = madeUpStores.map(
  ([name, verticals, district], index) => {
    const id = `store-${index + 1}`;
    const chance = chanceFrom(id);
    const address = addressIn(district, chance);
    return { id, name, verticals, district, address, phone: madeUpPhone(chance) };
  },
);
