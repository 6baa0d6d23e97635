import { useEffect, useState } from 'react';
import accounts from '../accounts.json';

const MAILBOX_POLL_INTERVAL_MS = 2000;

function useMailbox() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch('/mailbox.json');
      setMessages((await response.json()).reverse());
    }, MAILBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return messages;
}

/** Frames the app as a phone, beside the test logins and the mailbox. */
export function Workbench() {
  const messages = useMailbox();
  return (
    <div className="workbench">
      <iframe
        title="Larkway"
        src={window.location.href}
        allow="camera; microphone; clipboard-write"
      />
      <aside>
        <h2>Test logins</h2>
        <p>
          The password is <code>{accounts[0].password}</code>.{' '}
          <a href="/?phone=2" target="_blank" rel="noreferrer">
            Open a second phone
          </a>
        </p>
        <section>
          {accounts.map(({ role, email, about }) => (
            <article key={email}>
              <strong>{email}</strong>
              <span>{`${role}: ${about}`}</span>
            </article>
          ))}
        </section>
        <h2>Mailbox</h2>
        <section>
          {messages.length === 0 && <p>Mail that the server sends appears here.</p>}
          {messages.map(({ to, subject, text }, index) => (
            <article key={messages.length - index}>
              <strong>{subject}</strong>
              <span>{`To ${to}\n${text}`}</span>
            </article>
          ))}
        </section>
      </aside>
    </div>
  );
}
