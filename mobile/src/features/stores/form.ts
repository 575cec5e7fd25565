import {
  bankAccount,
  firstOverlap,
  place,
  storeFieldLabels,
  storeProfile,
  timeOfDay,
  visibleText,
  type Store,
  type StoreProfile,
} from '@delivery-ops/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { asTimeOfDay, groupByTimes } from './hours';

/** Takes a decimal comma too: no number on this form is large enough to be grouped. */
function asNumber(typed: string): number {
  const plain = visibleText(typed)
    .replace(/[\s%°]/g, '')
    .replace(',', '.')
    .replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

const typedNumber = z.string().transform(asNumber);
const typedTime = z.string().transform(asTimeOfDay).pipe(timeOfDay);

export const typedCoordinates = z.object({
  lat: typedNumber.pipe(place.shape.lat),
  lng: typedNumber.pipe(place.shape.lng),
});

/** `6.5095, 3.3771`, as a map copies a place. `6,5095` is one number with a decimal comma. */
export function splitCoordinates(typed: string): { lat: string; lng: string } | undefined {
  const [, lat, lng] =
    /^\(?([−+-]?\d+[.,]\d+)°?[\s,;]+([−+-]?\d+[.,]\d+)°?\)?$/.exec(visibleText(typed)) ?? [];
  return lat && lng ? { lat, lng } : undefined;
}

const sharedHours = z.object({
  days: z.array(z.number()).min(1, 'Choose at least one day'),
  open: typedTime,
  close: typedTime,
});

/** Reads what was typed. The rules themselves are the server's. */
export const storeForm = storeProfile.extend({
  address: place.extend(typedCoordinates.shape),
  commissionPct: typedNumber.pipe(storeProfile.shape.commissionPct),
  hours: z.array(sharedHours).transform((groups, context) => {
    const periods = groups.flatMap(({ days, ...times }) => days.map((day) => ({ day, ...times })));
    const overlap = firstOverlap(periods);
    if (overlap) {
      const group = groups.flatMap(({ days }, index) => days.map(() => index))[overlap.index] ?? 0;
      context.addIssue({ code: 'custom', path: [group, 'days'], message: overlap.message });
    }
    return periods;
  }),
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

/** The edited fields that someone else has changed too since the form was opened, in words. */
export function clashesOf(edits: Partial<StoreProfile>, opened: Store, current: Store): string[] {
  const valueIn = (store: Store, field: keyof StoreProfile): string =>
    JSON.stringify(store[field === 'bank' ? 'payoutRecipientRef' : field]);
  return (Object.keys(edits) as (keyof StoreProfile)[])
    .filter((field) => valueIn(opened, field) !== valueIn(current, field))
    .map((field) => storeFieldLabels[field]);
}
