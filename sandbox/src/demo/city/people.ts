import { chanceFrom, type Chance } from '../chance';

const givenNames = `Abiola Adaora Aisha Amaka Ayo Babajide Bisi Blessing Bola Chiamaka Chidi Chinedu
  Damilola Dayo Efe Ejiro Emeka Eniola Fatima Femi Folake Funke Gbenga Hauwa Ibrahim Ifeoma Ikenna
  Jumoke Kayode Kemi Lanre Maryam Musa Nkechi Nnamdi Obinna Osas Precious Rotimi Sade Sani Seyi
  Temi Tobi Uche Wale Yemi Zainab`.split(/\s+/);

const familyNames = `Abubakar Adebayo Adeleke Afolabi Ajayi Akande Akpan Anyanwu Balogun Bello
  Chukwu Coker Danjuma Edet Ekwueme Fashola Garba Ibe Idowu Igwe Jimoh Lawal Madu Nwosu Odukoya
  Ogbu Ogunleye Ojo Okeke Okoro Oladipo Olaniyan Omoregie Onyeka Oyelaran Salami Sowande Udoh
  Umar Uzor`.split(/\s+/);

export function madeUpName(chance: Chance): string {
  return `${chance.pick(givenNames)} ${chance.pick(familyNames)}`;
}

/** No Nigerian number begins with 0 after the country code, so Call reaches nobody. */
export function madeUpPhone(chance: Chance): string {
  return `+234000${chance.digits(7)}`;
}

export interface Customer {
  customerId: string;
  customerName: string;
  customerPhone: string;
}

/** The same number is always the same person. */
export function customerNumber(number: number): Customer {
  const customerId = `customer-${number}`;
  const chance = chanceFrom(customerId);
  return { customerId, customerName: madeUpName(chance), customerPhone: madeUpPhone(chance) };
}
