export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** The mail sink's messages, newest first. */
export async function fetchMail(mailUrl: string): Promise<MailMessage[]> {
  const response = await fetch(`${mailUrl}/messages`);
  return response.json();
}
