export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** `refused` is final, as for an unknown mailbox. A failure that is worth another try is thrown. */
  send: (mail: Mail) => Promise<'sent' | 'refused'>;
}
