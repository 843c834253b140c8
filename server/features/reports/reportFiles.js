const CONTENT_TYPES = {csv: 'text/csv; charset=utf-8', pdf: 'application/pdf'};

/** Sends `body` as a download whose name has the request's `from` and `to`. */
export function sendReportFile(reply, {name, extension, body}) {
    const {from, to} = reply.request.query;

    return reply
        .type(CONTENT_TYPES[extension])
        .header('content-disposition', `attachment; filename="vitrina-${name}-${from}-${to}.${extension}"`)
        .send(body);
}
