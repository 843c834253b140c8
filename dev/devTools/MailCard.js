import {useEffect, useState} from 'react';
import {Card, Row} from './parts.js';

const POLL_INTERVAL_MS = 2_000;

/** The newest mails that the server has sent. */
export function MailCard() {
    const [mails, setMails] = useState([]);

    useEffect(() => {
        // The request fails while `npm run dev` restarts.
        const fetchMails = () =>
            fetch('/dev-tools/mails')
                .then(async (response) => setMails(await response.json()))
                .catch(() => {});
        const timer = setInterval(fetchMails, POLL_INTERVAL_MS);

        fetchMails();

        return () => clearInterval(timer);
    }, []);

    return (
        <Card title="Mailbox">
            {mails.length === 0 && <Row label="No mail yet" description="Try “Forgot your password?” on Sign-in." />}
            {mails.map(({index, subject, recipients, date}) => (
                <Row key={index} label={subject} description={`${recipients.join(', ')} · ${new Date(date).toLocaleTimeString()}`}>
                    <button onClick={() => window.open(`/dev-tools/mails/${index}`)}>Open</button>
                </Row>
            ))}
        </Card>
    );
}
