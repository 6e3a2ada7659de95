export const LOOPBACK_ADDRESS = '127.0.0.1';

// Fixed and below the ephemeral range, so that no other socket takes a port while its server is down.
const BASE_PORT = Number(process.env.FAULTS_BASE_PORT ?? 8240);

export const PORTS = {
  database: BASE_PORT,
  loadBalancer: BASE_PORT + 1,
  servers: [BASE_PORT + 2, BASE_PORT + 3],
  smtp: BASE_PORT + 4,
  apns: BASE_PORT + 5,
  fcm: BASE_PORT + 6,
};
