import { isService, MINUTE, verticals, type Vehicle, type Vertical } from '@delivery-ops/domain';
import { chanceFrom } from '../chance';
import { allDistricts, type District } from './districts';
import { madeUpName, madeUpPhone } from './people';

/** `weakSignal` has no fix while idle, and `flatBattery` went offline with an order in hand. */
type Shift = 'working' | 'weakSignal' | 'flatBattery' | 'resting' | 'suspended';

export interface CityRider {
  id: string;
  name: string;
  phone: string;
  vehicle: Vehicle;
  verticals: Vertical[];
  rating: number;
  home: District;
  shift: Shift;
}

export const WEAK_SIGNAL_LAG_MS = 3 * MINUTE;

const RIDERS_PER_DISTRICT = 4;
const unusualShifts: Record<number, Shift> = {
  2: 'weakSignal',
  6: 'flatBattery',
  11: 'resting',
  18: 'resting',
  22: 'suspended',
  34: 'resting',
};

/** Each district has three riders and one service pro. */
export const cityRiders: readonly CityRider[] = allDistricts
  .flatMap((home) => Array<District>(RIDERS_PER_DISTRICT).fill(home))
  .map((home, index) => {
    const number = index + 1;
    const id = `rider-${number}`;
    const chance = chanceFrom(id);
    const isServicePro = number % RIDERS_PER_DISTRICT === 0;
    return {
      id,
      name: madeUpName(chance),
      phone: madeUpPhone(chance),
      vehicle: isServicePro
        ? chance.weighted({ none: 2, car: 1 })
        : chance.weighted({ motorbike: 6, bike: 2, car: 1 }),
      verticals: isServicePro ? verticals.filter(isService) : [],
      rating: chance.whole(41, 50) / 10,
      home,
      shift: unusualShifts[number] ?? 'working',
    };
  });
