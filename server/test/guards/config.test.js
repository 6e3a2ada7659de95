import { readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config.js';

const exampleEnvironment = dotenv.parse(readFileSync(new URL('../../.env.example', import.meta.url)));

describe('parseConfig', () => {
  it('accepts .env.example, and then listens on loopback and trusts no proxy', () => {
    expect(parseConfig(exampleEnvironment)).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      trustedProxies: false,
    });
  });

  it('names every missing setting at once', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/pedalume'],
    ['PUBLIC_URL', 'api.example.com'],
    ['PUBLIC_URL', 'https://api.example.com/?a=1'],
    ['SMTP_URL', 'https://smtp.example.com'],
    ['MAIL_FROM', 'Pedalume'],
    ['PORT', '70000'],
    ['AUTH_REQUESTS_PER_IP_PER_MINUTE', '0'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '1'],
    ['LOG_LEVEL', 'verbose'],
    ['APNS_KEY_ID', 'set-without-the-others'],
  ])('refuses %s=%s by name', (name, value) => {
    expect(() => parseConfig({ ...exampleEnvironment, [name]: value })).toThrow(name);
  });

  it('does not quote a refused value, which may hold a password', () => {
    const environment = { ...exampleEnvironment, DATABASE_URL: 'mysql://root:hunter2@localhost/pedalume' };

    expect(() => parseConfig(environment)).toThrow(/^(?!.*hunter2)/s);
  });

  it('treats an empty value as unset', () => {
    expect(parseConfig({ ...exampleEnvironment, PORT: '' }).port).toBe(4000);
  });

  it('reads a list of trusted proxies', () => {
    const config = parseConfig({ ...exampleEnvironment, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,fd00::1' });

    expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8', 'fd00::1']);
  });

  it("drops PUBLIC_URL's trailing slash", () => {
    const config = parseConfig({ ...exampleEnvironment, PUBLIC_URL: 'https://api.example.com/' });

    expect(config.publicUrl).toBe('https://api.example.com');
  });
});
