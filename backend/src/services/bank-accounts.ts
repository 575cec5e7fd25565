import type { BankAccount } from '@delivery-ops/domain';
import type { Context } from './context';

export interface PayoutAccount {
  bankCode: string;
  accountLast4: string;
  payoutRecipientRef: string;
}

/** Exchanges an account number for all that may be kept of it. Call it before the transaction. */
export async function registerBankAccount(
  context: Context,
  bank: BankAccount,
): Promise<PayoutAccount> {
  return {
    bankCode: bank.bankCode,
    accountLast4: bank.accountNumber.slice(-4),
    payoutRecipientRef: await context.payments.createRecipient(bank),
  };
}
