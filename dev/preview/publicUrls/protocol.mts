export const PROXY_PATH = '/public-url';

/** Holds the remote host's status and headers, as percent-encoded JSON. */
export const REMOTE_RESPONSE_HEADER = 'X-Remote-Response';
