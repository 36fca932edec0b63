import {useEffect, useState} from 'react';
import {TEST_CODE, TEST_LICENCE_KEY} from '../../fakes/backend/testCredentials';

const POLL_INTERVAL = 1500;
const MESSAGE_COUNT = 3;

/** The latest sign-in codes that the development server has mailed. */
export function Mailbox({serverUrl}) {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const loadMessages = () =>
      fetch(`${serverUrl}/dev/codes`)
        .then(response => response.json())
        .then(setMessages, () => setMessages(null));
    const timer = setInterval(loadMessages, POLL_INTERVAL);
    return () => clearInterval(timer);
  }, [serverUrl]);

  return (
    <>
      <h2>Mailbox</h2>
      {messages === null && <p>The server is not running.</p>}
      {messages?.length === 0 && <p>Sign-in codes arrive here.</p>}
      {messages?.slice(0, MESSAGE_COUNT).map(({email, code, sentAt}) => (
        <p key={`${email} ${sentAt}`}>
          <code>{code}</code> {email}
        </p>
      ))}
    </>
  );
}

/** The in-memory server sends no mail. */
export function TestCredentials() {
  return (
    <>
      <h2>In-memory server</h2>
      <p>
        Sign in with any address and the code <code>{TEST_CODE}</code>.
      </p>
      <p>
        Firm licence key: <code>{TEST_LICENCE_KEY}</code>
      </p>
    </>
  );
}
