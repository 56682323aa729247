const PREVIEW_PORT = 8081;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

module.exports = {PREVIEW_PORT, PREVIEW_URL};
