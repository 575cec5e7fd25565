import { invitationText, SECOND, type StaffMember } from '@delivery-ops/domain';
import { createTransport } from 'nodemailer';

export interface Mailer {
  invite(member: StaffMember): Promise<unknown>;
}

export function smtpMailer(url: string, from: string, publicUrl: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10 * SECOND,
    socketTimeout: 30 * SECOND,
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
