/** A mailer that keeps what it is given in `messages`. */
export function createFakeMailer() {
  const messages = [];
  return {
    messages,
    async sendMail({to, subject, text}) {
      messages.push({to, subject, text});
    },
  };
}
