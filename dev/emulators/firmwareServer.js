const {once} = require('node:events');
const http = require('node:http');
const {buildFirmwareImage} = require('../firmwareImage');
const {HOST, PORTS} = require('./settings');

const FIRMWARE_FILES = ['1.82', '1.83'].map((version) => ({
  fileUrl: `http://${HOST}:${PORTS.firmware}/polelux-${version}.bin`,
  bytes: buildFirmwareImage({version}),
}));

const handleRequest = (request, response) => {
  const file = FIRMWARE_FILES.find(
    ({fileUrl}) => new URL(fileUrl).pathname === request.url,
  );
  // The preview downloads from another origin.
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.statusCode = file ? 200 : 404;
  response.end(file?.bytes);
};

/** Serves FIRMWARE_FILES for as long as this process runs. */
const startFirmwareServer = async () => {
  const server = http.createServer(handleRequest).listen(PORTS.firmware, HOST);
  await once(server, 'listening');
  server.unref();
};

module.exports = {FIRMWARE_FILES, startFirmwareServer};
