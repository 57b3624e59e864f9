/** The file beside the web app that credits the software, fonts and data that the product is built with. */
export const NOTICES_FILE = 'notices.txt';
