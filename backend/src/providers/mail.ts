import { invitationText, SECOND, type StaffMember } from '@delivery-ops/domain';
import { createTransport } from 'nodemailer';

export interface Mailer {
  invite(member: StaffMember): Promise<unknown>;
}

export function smtpMailer(url: string, from: string, publicUrl: string): Mailer {
  const transport = createTransport({
    url,
    // The admin waits for the outcome, so a dead server must be given up before the app gives up.
    dnsTimeout: 3 * SECOND,
    connectionTimeout: 4 * SECOND,
    socketTimeout: 7 * SECOND,
  });
  return {
    invite: (member) =>
      transport.sendMail({
        from,
        to: member.email,
        subject: 'Your invitation to Delivery Ops',
        text: invitationText(member, publicUrl),
      }),
  };
}

/** The one failure that neither waiting nor better settings can mend. */
export function isUnknownRecipient(failure: unknown): boolean {
  const { command, responseCode = 0 } = failure as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
