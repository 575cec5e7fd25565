import {
  bankAccount,
  place,
  storeProfile,
  timeOfDay,
  type Store,
  type StoreProfile,
} from '@delivery-ops/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { asTimeOfDay, groupByTimes } from './hours';

/** Takes a decimal comma too: no number on this form is large enough to be grouped. */
function asNumber(typed: string): number {
  const plain = typed.replace(/[\s%°]/g, '').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

const typedNumber = z.string().transform(asNumber);
const typedTime = z.string().transform(asTimeOfDay).pipe(timeOfDay);

export const typedCoordinates = z.object({
  lat: typedNumber.pipe(place.shape.lat),
  lng: typedNumber.pipe(place.shape.lng),
});

const sharedHours = z.object({
  days: z.array(z.number()).min(1, 'Choose at least one day'),
  open: typedTime,
  close: typedTime,
});

/** Reads what was typed. The rules themselves are the server's. */
export const storeForm = storeProfile.extend({
  address: place.extend(typedCoordinates.shape),
  commissionPct: typedNumber.pipe(storeProfile.shape.commissionPct),
  hours: z
    .array(sharedHours)
    .transform((groups) =>
      groups.flatMap(({ days, ...times }) => days.map((day) => ({ day, ...times }))),
    ),
  documents: storeProfile.shape.documents.unwrap(),
  bank: z
    .object({ bankCode: z.string(), accountNumber: z.string() })
    .transform((bank) => ((bank.bankCode + bank.accountNumber).trim() ? bank : undefined))
    .pipe(bankAccount.optional()),
});

export type StoreDraft = z.input<typeof storeForm>;
export type StoreControl = Control<StoreDraft, unknown, z.output<typeof storeForm>>;

export function draftOf(store?: Store): StoreDraft {
  return {
    name: store?.name ?? '',
    verticals: store?.verticals ?? [],
    address: {
      text: store?.address.text ?? '',
      lat: String(store?.address.lat ?? ''),
      lng: String(store?.address.lng ?? ''),
    },
    phone: store?.phone ?? '',
    commissionPct: String(store?.commissionPct ?? ''),
    hours: groupByTimes(store?.hours ?? []),
    documents: store?.documents ?? [],
    bank: { bankCode: '', accountNumber: '' },
  };
}

/** Only what this person changed, so that a colleague's edit of another field survives. */
export function editsIn(profile: StoreProfile, opened: Store): Partial<StoreProfile> {
  const before: Record<string, unknown> = storeForm.safeParse(draftOf(opened)).data ?? {};
  return Object.fromEntries(
    Object.entries(profile).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
    ),
  );
}
