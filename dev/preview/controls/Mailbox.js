import {useEffect, useState} from 'react';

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
