import { distanceKm, type Coordinates, type Place } from '@delivery-ops/domain';
import type { Chance } from '../chance';

export const CITY_CURRENCY = 'NGN';
export const CITY_TIME_ZONE = 'Africa/Lagos';

export interface District extends Coordinates {
  name: string;
  /** Trips stay on one side of the lagoon. */
  side: 'mainland' | 'island';
}

/** The districts are Lagos's own. The streets in them are made up. */
export const districts = {
  yaba: { name: 'Yaba', side: 'mainland', lat: 6.5095, lng: 3.3771 },
  surulere: { name: 'Surulere', side: 'mainland', lat: 6.4969, lng: 3.3541 },
  ilupeju: { name: 'Ilupeju', side: 'mainland', lat: 6.5536, lng: 3.3567 },
  gbagada: { name: 'Gbagada', side: 'mainland', lat: 6.5568, lng: 3.3842 },
  maryland: { name: 'Maryland', side: 'mainland', lat: 6.5723, lng: 3.3672 },
  ikeja: { name: 'Ikeja', side: 'mainland', lat: 6.5965, lng: 3.3489 },
  ikoyi: { name: 'Ikoyi', side: 'island', lat: 6.4531, lng: 3.4346 },
  victoriaIsland: { name: 'Victoria Island', side: 'island', lat: 6.4302, lng: 3.4234 },
  lekki: { name: 'Lekki Phase 1', side: 'island', lat: 6.4412, lng: 3.4712 },
} as const satisfies Record<string, District>;

export const allDistricts: readonly District[] = Object.values(districts);

const streetNames = `Almond Baobab Camwood Egret Flamboyant Hibiscus Iroko Kingfisher Kola Mahogany
  Obeche Palmgrove Shea Sunbird Tamarind Weaver`.split(/\s+/);
const streetKinds = ['Street', 'Road', 'Close', 'Avenue', 'Crescent'];
const DISTRICT_RADIUS_DEGREES = 0.006;
const NEIGHBOUR_KM = 6;

export function spotIn(district: Coordinates, chance: Chance): Coordinates {
  const near = (centre: number): number =>
    Number((centre + chance.between(-1, 1) * DISTRICT_RADIUS_DEGREES).toFixed(5));
  return { lat: near(district.lat), lng: near(district.lng) };
}

export function addressIn(district: District, chance: Chance): Place {
  const street = `${chance.pick(streetNames)} ${chance.pick(streetKinds)}`;
  return {
    ...spotIn(district, chance),
    text: `${chance.whole(1, 88)} ${street}, ${district.name}`,
  };
}

/** The district itself, or one a short ride away. */
export function districtNear(from: District, chance: Chance): District {
  return chance.pick(
    allDistricts.filter((to) => to.side === from.side && distanceKm(from, to) <= NEIGHBOUR_KM),
  );
}
