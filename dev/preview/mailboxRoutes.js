const LISTED_MAIL_COUNT = 8;

/** Serves the `messages` of startTestMailbox to the dev tools. */
export function registerMailboxRoutes(app, messages) {
    app.get('/dev-tools/mails', async () =>
        messages
            .map(({subject, recipients, date}, index) => ({index, subject, recipients, date}))
            .slice(-LISTED_MAIL_COUNT)
            .reverse(),
    );

    app.get('/dev-tools/mails/:index', ({params}, reply) => {
        const html = messages[Number(params.index)]?.html;

        return html ? reply.type('text/html; charset=utf-8').send(html) : reply.callNotFound();
    });
}
