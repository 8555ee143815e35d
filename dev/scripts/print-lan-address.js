// Prints this computer's IPv4 address on the LAN, or localhost when it has none.
const { networkInterfaces } = require('node:os');

const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);

console.log(lanInterface?.address ?? 'localhost');
