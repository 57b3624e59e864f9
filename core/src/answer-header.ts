/**
 * On every reply of the server, so that a device can tell one from that of a Wi-Fi portal, a maintenance page
 * or a proxy. Its value is the method that was answered, because a redirect can turn a write into a read.
 */
export const ANSWER_HEADER = 'crew-manager-answers';
