export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Somebody is waiting at a screen for it, so it must not queue behind other mail. */
  isAwaited?: boolean;
}

export interface Mailer {
  /** `refused` is final, as for an unknown mailbox. A failure that is worth another try is thrown. */
  send: (mail: Mail) => Promise<'sent' | 'refused'>;
}
